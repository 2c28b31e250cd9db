import { expect, test, type App } from '../support/app';
import { attachBcsPhotos } from '../support/attachBcsPhotos';
import { grantPremium } from '../support/grantPremium';
import { dragByTouch } from '../support/touchDrag';

async function openTabWithPhotos(app: App) {
  await app.seedCat({
    scores: [
      { daysAgo: 60, score: 4 },
      { daysAgo: 0, score: 5 },
    ],
  });
  await grantPremium(app);
  await attachBcsPhotos(app);
  await app.press('BCS', 'tab');
}

test('a swipe deletes a score, and Undo restores its photo', async ({ app, page }) => {
  await openTabWithPhotos(app);
  const photo = page.getByRole('button', { name: 'Open photo of Jan 10, score 5' }).locator('img');
  const row = page.getByRole('button', { name: /^5 of 9/ });

  await row.scrollIntoViewIfNeeded();
  const y = (await row.boundingBox())!.y + 30;
  await dragByTouch(page, { x: 320, y }, { x: 80, y });
  await app.press('Delete score of Today, Jan 10');
  await expect(photo).toHaveCount(0);
  await app.press('Undo');

  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});

test('a tap on the chart draws the nearest score', async ({ app, page }) => {
  await openTabWithPhotos(app);

  await page.getByRole('slider').tap({ position: { x: 40, y: 60 } });

  await expect(page.getByRole('img', { name: 'A cat at score 4, from the side' })).toBeVisible();
});

test('the viewer opens at the tapped photo and follows a scroll', async ({ app, page }) => {
  await openTabWithPhotos(app);

  await app.press('Open photo of Nov 11, 2026, score 4');
  await app.expectText('4 of 9, Lean');
  await expect(page.getByLabel('Photo of Nov 11, 2026').last()).toBeInViewport({ ratio: 0.9 });
  await page.mouse.move(200, 400);
  await page.mouse.wheel(-390, 0);

  await app.expectText('5 of 9, Ideal');
});
