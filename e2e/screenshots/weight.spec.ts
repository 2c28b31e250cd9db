import { getNoise } from '../../dev/scenarios/noise';
import { buildWeighIns } from '../../test/weightSeries';
import { test, type App } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const RANGES = ['1M', '3M', '6M', '1Y', 'All'];

/** Weekly weigh-ins with scale noise, of which the last is `endDaysAgo` days old. */
function buildNoisyWeighIns(count: number, getWeightKg: (week: number) => number, endDaysAgo = 0) {
  return Array.from({ length: count }, (_, week) => ({
    daysAgo: endDaysAgo + 7 * (count - 1 - week),
    weightKg: Number((getWeightKg(week) * (1 + 0.01 * getNoise(week))).toFixed(2)),
  }));
}

const HISTORIES: Record<string, (app: App) => Promise<unknown>> = {
  'one-reading': (app) => app.seedCat(),
  'two-readings': (app) =>
    app.seedCat({ goal: 'lose', targetWeightKg: 3.5, weighIns: buildWeighIns([4, 3.9], 30) }),
  'three-readings': (app) => app.seedCat({ weighIns: buildWeighIns([4.2, 4.32, 4.25], 9) }),
  identical: (app) => app.seedCat({ weighIns: buildWeighIns(Array(20).fill(4), 7) }),
  kitten: (app) =>
    app.seedCat({
      name: 'Pixel',
      birthDate: '2026-04-05',
      neuterDate: '2026-09-20',
      weighIns: buildNoisyWeighIns(38, (week) => 4.4 * Math.exp(-2.69 * Math.exp(-week / 12))),
    }),
  diet: (app) => app.loadScenario('diet'),
  outlier: (app) =>
    app.seedCat({
      targetWeightKg: 4.5,
      weighIns: buildNoisyWeighIns(30, (week) => (week === 26 ? 5.1 : 4.5)),
    }),
  gap: (app) =>
    app.seedCat({
      weighIns: [...buildNoisyWeighIns(14, () => 4.2, 420), ...buildNoisyWeighIns(8, () => 4.9)],
    }),
  'distant-target': (app) =>
    app.seedCat({
      goal: 'lose',
      targetWeightKg: 5.5,
      weighIns: buildNoisyWeighIns(12, (week) => 9 - 0.04 * week),
    }),
  'yearly-vet-visits': (app) => app.seedCat({ weighIns: buildWeighIns([1.1, 4.1, 4.4, 4.5, 4.7], 365) }),
  'twenty-years': (app) => app.loadScenario('twentyYears'),
};

async function openWeightTab(app: App) {
  await app.press('Weight', 'tab');
  await app.expectText(/^Latest · /);
}

for (const [name, loadHistory] of Object.entries(HISTORIES)) {
  test(`Weight chart in every range and unit: ${name}`, async ({ app }) => {
    await loadHistory(app);
    await openWeightTab(app);
    for (const weightUnit of ['kg', 'lb']) {
      for (const chartRange of RANGES) {
        await app.setPreferences({ weightUnit, chartRange });
        await captureScreen(app, `weight-chart/${name}-${weightUnit}-${chartRange}`, { isBrief: true });
      }
    }
  });
}

test('Weight tab with a selection', async ({ app, page }) => {
  await app.loadScenario('diet');
  await openWeightTab(app);
  await captureScreen(app, 'weight');
  await captureScreen(app, 'weight-list', { height: 1100 });
  await page.getByRole('slider').tap({ position: { x: 227, y: 100 } });
  await app.expectText('Sun, Nov 1, 2026');
  await page.screenshot({ path: 'screenshots/weight-selection.light.png' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.screenshot({ path: 'screenshots/weight-selection.dark.png' });
});

test('Weight tab with a marker and a pinned target above', async ({ app }) => {
  const weighIns = buildNoisyWeighIns(12, (week) => 2.8 + 0.012 * week);
  await app.seedCat({ goal: 'gain', targetWeightKg: 4.2, neuterDate: '2026-11-20', weighIns });
  await openWeightTab(app);
  await captureScreen(app, 'weight-target-above', { height: 700 });
});

test('Weight tab with only older weigh-ins', async ({ app }) => {
  await app.seedCat({ weighIns: buildNoisyWeighIns(6, () => 4.3, 250) });
  await openWeightTab(app);
  await captureScreen(app, 'weight-older');
});

test('The rapid-loss caution', async ({ app }) => {
  await app.seedCat({ weighIns: buildNoisyWeighIns(20, (week) => 5 * 0.965 ** Math.max(0, week - 16)) });
  await app.expectText('Miso is losing weight quickly');
  await captureScreen(app, 'today-rapid-loss', { isBrief: true });
  await openWeightTab(app);
  await captureScreen(app, 'weight-rapid-loss');
});

test('The drift notice', async ({ app }) => {
  await app.loadScenario('slowGain');
  await app.expectText('Biscuit’s weight is creeping up');
  await captureScreen(app, 'today-drift', { isBrief: true });
  await openWeightTab(app);
  await captureScreen(app, 'weight-drift');
});
