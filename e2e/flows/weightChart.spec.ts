import type { Page } from '@playwright/test';

import { expect, test } from '../support/app';
import { dragByTouch } from '../support/touchDrag';

/** Returns a function from a share of the chart's width to a position on the page. */
async function locateChart(page: Page) {
  const box = (await page.getByRole('slider').boundingBox())!;
  return (share: number) => ({ x: box.x + box.width * share, y: box.y + box.height / 2 });
}

const getScrollTop = (page: Page) => page.getByTestId('weight-list').evaluate((list) => list.scrollTop);

test.beforeEach(async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Weight', 'tab');
  await app.expectText('Latest · today');
});

test('a horizontal drag snaps to a weigh-in and shows its date, trend and note', async ({ app, page }) => {
  const getPosition = await locateChart(page);

  await dragByTouch(page, getPosition(0.9), getPosition(0.635));

  await app.expectText('Sun, Nov 1, 2026');
  await app.expectText(/^Trend 6\.4 kg · “Before breakfast”$/);
  expect(await getScrollTop(page)).toBe(0);
});

test('a drag leaves the SVG untouched', async ({ app, page }) => {
  const getPosition = await locateChart(page);
  const mutations = await page.getByTestId('weight-chart').evaluateHandle((chart) => {
    const records: MutationRecord[] = [];
    const observer = new MutationObserver((newRecords) => records.push(...newRecords));
    for (const svg of chart.querySelectorAll('svg')) {
      observer.observe(svg, { subtree: true, childList: true, attributes: true });
    }
    return records;
  });

  await dragByTouch(page, getPosition(0.9), getPosition(0.02));

  await app.expectText('Sun, Jul 12, 2026');
  expect(await mutations.evaluate((records) => records.length)).toBe(0);
});

test('a tap selects the nearest weigh-in', async ({ app, page }) => {
  const { x, y } = (await locateChart(page))(0.635);

  await page.touchscreen.tap(x, y);

  await app.expectText('Sun, Nov 1, 2026');
});

test('a hold selects the nearest weigh-in', async ({ app, page }) => {
  const position = (await locateChart(page))(0.635);

  await dragByTouch(page, position, position, 800);

  await app.expectText('Sun, Nov 1, 2026');
});

test('a vertical drag on the chart scrolls the page', async ({ page }) => {
  const start = (await locateChart(page))(0.5);

  await dragByTouch(page, start, { x: start.x + 3, y: start.y - 200 });

  await expect.poll(() => getScrollTop(page)).toBeGreaterThan(100);
});

test('a swipe reveals Delete, and Undo restores the weigh-in', async ({ app, page }) => {
  const row = page.getByRole('button', { name: /^Sun, Jan 3/ });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const y = (await row.boundingBox())!.y + 30;

  await dragByTouch(page, { x: 300, y }, { x: 120, y });
  await app.press('Delete weigh-in of Jan 3, 2027');
  await expect(row).toBeHidden();
  await app.press('Undo');

  await expect(row).toBeVisible();
});

test('the chosen range survives a reload', async ({ app, page }) => {
  await app.press('1Y, past year', 'radio');
  await expect(page.getByRole('slider', { name: /past year/ })).toBeVisible();

  await app.open('/weight');

  await expect(page.getByRole('radio', { name: '1Y' })).toBeChecked();
});

test('the data fades in after a change of range and ends opaque', async ({ app, page }) => {
  const layer = page.getByTestId('chart-transition');
  const opacities = await layer.evaluateHandle((element) => {
    const values: number[] = [];
    new MutationObserver(() => values.push(Number(element.style.opacity))).observe(element, {
      attributes: true,
    });
    return values;
  });

  await app.press('3M, past 3 months', 'radio');

  await expect.poll(() => opacities.evaluate((values) => Math.min(...values))).toBeLessThan(1);
  await expect(layer).toHaveCSS('opacity', '1');
});
