import type { Locator } from '@playwright/test';

import { expect, test, type App } from '../support/app';
import { dragByTouch } from '../support/touchDrag';

async function logTypicalDryFood(app: App, grams: string) {
  await app.press('Log meal');
  await app.enterText('Search foods', 'typical dry');
  await app.press(/^Typical dry food Dry/);
  await app.enterText('Amount in g', grams);
  await app.press('Save');
}

async function swipeLeft(row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const y = (await row.boundingBox())!.y + 30;
  await dragByTouch(row.page(), { x: 300, y }, { x: 120, y });
}

/** Checks the ring's label and the length of its arc. */
async function expectKcalEaten(app: App, kcal: number) {
  const ring = app.page.getByRole('img', { name: `${kcal} of 240 kcal eaten`, exact: true });
  const arc = ring.locator('circle[stroke-dasharray]').first();
  const measureArcFraction = () =>
    arc.evaluate((circle: SVGCircleElement) => {
      const { strokeDashoffset, strokeDasharray } = getComputedStyle(circle);
      return 1 - parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
    });
  await expect.poll(measureArcFraction).toBeCloseTo(kcal / 240);
}

test('a meal is logged, repeated in three taps and kept after a restart', async ({ app }) => {
  await app.seedCat();
  await logTypicalDryFood(app, '25');
  await expectKcalEaten(app, 93);

  await app.press('Log meal');
  await app.press(/^Typical dry food Dry 25 g/);
  await app.press('Save');
  await expectKcalEaten(app, 186);

  await app.open();
  await expectKcalEaten(app, 186);
});

test('a swipe deletes a meal, and Undo restores it', async ({ app }) => {
  await app.seedCat();
  await logTypicalDryFood(app, '25');

  await swipeLeft(app.page.getByRole('button', { name: /^Typical dry food 3:0/ }));
  await app.press(/^Delete Typical dry food/);
  await expectKcalEaten(app, 0);

  await app.press('Undo');
  await expectKcalEaten(app, 93);
});

test('the ring follows a meal that is edited and then deleted', async ({ app }) => {
  await app.seedCat();
  await logTypicalDryFood(app, '25');

  await app.press(/^Typical dry food 3:0/);
  await app.enterText('Amount in g', '50');
  await app.press('Save');
  await expectKcalEaten(app, 186);

  await app.press(/^Typical dry food 3:0/);
  await app.press('Delete meal');
  await expectKcalEaten(app, 0);
});

test.describe('after a change of time zone', () => {
  // Chromium accepts only one override, so the test replaces the one from the configuration.
  test.use({ timezoneId: '' });

  test('a meal at 23:30 on 10 March in Los Angeles stays there in Berlin', async ({ app }) => {
    const session = await app.page.context().newCDPSession(app.page);
    // The app reloads itself after a zone change, which would reset the adjusted clock.
    async function restartInTimeZone(timezoneId: string) {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await app.open();
      await app.setTime('2027-03-10T23:30:00-08:00');
    }

    await restartInTimeZone('America/Los_Angeles');
    await app.seedCat();
    await logTypicalDryFood(app, '25');
    await app.expectText('Today, Mar 10');
    await expectKcalEaten(app, 93);

    await restartInTimeZone('Europe/Berlin');
    await app.expectText('Today, Mar 11');
    await expectKcalEaten(app, 0);

    await app.press('Previous day');
    await app.expectText(/^(11:30 PM|23:30) · 25 g/);
  });
});
