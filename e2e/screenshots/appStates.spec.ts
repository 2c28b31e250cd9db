import { test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const LONGEST_NAME = 'Wolfgang-Maximilian Whiskerson';

test('The longest name', async ({ app }) => {
  await app.seedCat({
    id: 'cat',
    name: LONGEST_NAME,
    goal: 'lose',
    targetWeightKg: 4,
    scores: [{ daysAgo: 0, score: 8 }],
  });
  await captureScreen(app, 'long-name-today');
  for (const route of [
    'bcs',
    'reports',
    'cats',
    'log-weight',
    'log-meal',
    'log-bcs',
    'cat-editor?catId=cat',
  ]) {
    await app.navigate(`/${route}`);
    await captureScreen(app, `long-name-${route.replace(/\?.*/, '')}`);
  }
});

test('A new life stage', async ({ app }) => {
  await app.seedCat({ name: 'Pixel', birthDate: '2026-01-11' });
  await app.setTime('2027-01-11T09:00:00');
  await app.expectText('A new life stage');
  await captureScreen(app, 'today-life-stage');
});

for (const state of ['loading', 'error']) {
  test(`The tabs in the ${state} state`, async ({ app }) => {
    await app.loadScenario('diet');
    await app.seedCat({ id: 'second', name: 'Biscuit' });
    await app.expectText('Target 195 kcal');
    await app.page.evaluate((isError) => {
      tabbyweight.services.database.watch = (_query, listener) => {
        if (isError) listener(Promise.reject(new Error('Injected failure')));
        return () => undefined;
      };
    }, state === 'error');
    await app.setPreferences({ selectedCatId: 'second' });
    for (const tabName of ['Weight', 'BCS', 'Reports']) {
      await app.press(tabName, 'tab');
      await captureScreen(app, `${tabName.toLowerCase()}-${state}`, { isBrief: true });
    }
  });
}

test('A database from a newer version', async ({ app, page }) => {
  await page.evaluate(() =>
    tabbyweight.services.database.write((transaction) => transaction.run('PRAGMA user_version = 99')),
  );
  await page.reload();
  await app.expectText('Please update Tabbyweight');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await app.expectNoAxeViolations();
    await page.screenshot({ path: `screenshots/newer-database.${colorScheme}.png` });
  }
});
