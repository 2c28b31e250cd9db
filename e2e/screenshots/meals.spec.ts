import { test, type App } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function logRecentFood(app: App, name: RegExp, grams: string) {
  await app.press('Log meal');
  await app.press(name);
  await app.enterText('Amount in g', grams);
  await app.press('Save');
}

test('Today', async ({ app }) => {
  await app.loadScenario('diet');
  await app.expectText('Salmon treats');
  await app.expectText('Would reminders help?');
  await captureScreen(app, 'today');
  await captureScreen(app, 'today-full', { height: 1000 });
  await logRecentFood(app, /^Chicken pâté Wet/, '55');
  await app.expectText('Within target');
  await captureScreen(app, 'today-within', { isBrief: true });
  await logRecentFood(app, /^Salmon treats Treat/, '15');
  await app.expectText('Over target');
  await captureScreen(app, 'today-over');
  await app.press('Previous day');
  await captureScreen(app, 'today-earlier-day');
  await app.press(/^Day: /);
  await app.page.getByLabel('Day picker').fill('2026-03-04');
  await captureScreen(app, 'today-day-picker', { isBrief: true });
  await app.press('Done');
  await captureScreen(app, 'today-not-logged', { isBrief: true });
});

test('Today for a new cat with a low target, and for a read-only cat', async ({ app }) => {
  await app.seedCat({ goal: 'lose', targetWeightKg: 3.5 });
  await app.expectText('Target 145 kcal');
  await captureScreen(app, 'today-low-target', { isBrief: true });
  await app.press('Got it');
  await captureScreen(app, 'today-empty');
  const readOnlyCat = await app.seedCat({ name: 'Biscuit', mealDayCount: 1 });
  await app.setPreferences({ selectedCatId: readOnlyCat.id });
  await app.expectText('Salmon treats');
  await captureScreen(app, 'today-read-only', { isBrief: true });
});

test('Today while loading', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Previous day');
  await app.expectText('Back to today');
  // A read that never resolves blocks the database queue.
  await app.page.evaluate(() => void tabbyweight.services.database.read(() => new Promise(() => undefined)));
  await app.press('Back to today');
  await captureScreen(app, 'today-loading');
});

test('Today after a failed read', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Previous day');
  await app.page.evaluate(() =>
    tabbyweight.services.database.write((transaction) => transaction.run('DROP TABLE meals')),
  );
  await app.press('Back to today');
  await app.expectText('This could not be loaded');
  await captureScreen(app, 'today-error');
});

test('Log meal for the first time', async ({ app }) => {
  await app.seedCat();
  await app.press('Log meal');
  await captureScreen(app, 'log-meal-empty');
  await app.enterText('Search foods', 'moon cheese');
  await captureScreen(app, 'log-meal-no-matches', { isBrief: true });
  await app.enterText('Search foods', 'chicken pate');
  await captureScreen(app, 'log-meal-search');
  await app.enterText('Search foods', 'fancy grilled chicken gravy');
  await app.page
    .getByRole('button', { name: /Fancy Feast/ })
    .first()
    .click();
  await app.press('Save');
  await captureScreen(app, 'meal-amount-error', { isBrief: true });
  await app.press(/^Half can/, 'radio');
  await captureScreen(app, 'meal-amount');
});

test('Recent foods and editing a meal', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press(/^Indoor dry food/);
  await captureScreen(app, 'meal-edit', { isBrief: true });
  await app.press('Delete meal');
  await app.expectText('Meal deleted');
  await captureScreen(app, 'today-undo', { isBrief: true });
  await app.press('Log meal');
  await captureScreen(app, 'log-meal-recent');
  await app.press(/^Salmon treats Treat/);
  await app.enterText('Amount in g', '40');
  await captureScreen(app, 'meal-amount-treat-over', { isBrief: true });
});
