import { act, screen } from '@testing-library/react-native';

import { createDailySeed } from '../../dev/scenarios/scenarios';
import { setGoalChange } from '../../src/cats/catRepository';
import { generateReport } from '../../src/reports/reportCommands';
import { exportReportPdf } from '../../src/reports/reportFiles';
import { RENDERED_PDF_URI } from '../fakes/pdfPrinter';
import { pressControl, renderApp, selectRows } from '../renderApp';
import { extractText } from '../reportFixtures';

const TODAY = '2027-01-10';
const CAT_TABLES = [
  'bcsEntries',
  'dailyTargets',
  'goalChanges',
  'lifeStageNotices',
  'meals',
  'reports',
  'weightEntries',
];

// e2e/flows/reportPdf.spec.ts prints the HTML in Chromium and counts the pages.
test('check 7: a premium report of 90 days has the chart, BCS, compliance and plan, and is shared', async () => {
  const seed = { ...createDailySeed(TODAY, 90), name: 'Miso', goal: 'lose', targetWeightKg: 4.2 };
  const app = await renderApp({ url: '/reports', cats: [seed], isPremium: true });

  await pressControl('Generate report');
  await pressControl('Share');

  const [html] = app.pdfPrinter.renderPdf.mock.lastCall;
  expect(html).toContain('aria-label="Weight chart"');
  expect(extractText(html)).toMatch(/Body condition 3 scores BCS 5\/9/);
  expect(extractText(html)).toMatch(/Calorie compliance \d+% of 89 logged days/);
  expect(extractText(html)).toMatch(/Current plan 165 kcal a day/);
  expect(app.shareSheet.shareFile).toHaveBeenCalledWith(
    'file:///exports/Miso-vet-report-2027-01-10.pdf',
    'pdf',
  );
  expect(await app.files.read('exports', 'Miso-vet-report-2027-01-10.pdf', 'utf8')).toBe(RENDERED_PDF_URI);
});

/** Adds the records and files that `seedCat` does not, and resolves to the report. */
async function addRemainingRecords(context, cat) {
  await context.database.write(async (transaction) => {
    await context.files.write('photos', `${cat.name}.jpg`, 'profile photo', 'utf8');
    await context.files.write('photos', `${cat.name}-bcs.jpg`, 'score photo', 'utf8');
    await transaction.updateRow('cats', cat.id, { photoFile: `${cat.name}.jpg` });
    await transaction.run('UPDATE bcsEntries SET photoFile = ? WHERE catId = ?', [
      `${cat.name}-bcs.jpg`,
      cat.id,
    ]);
    await setGoalChange(transaction, cat.id, { date: TODAY, goal: 'maintain' });
    await transaction.insertRows('lifeStageNotices', [
      { catId: cat.id, previousKcal: 495, currentKcal: 240 },
    ]);
  });
  return generateReport(context, cat, { period: { from: '2027-01-01', to: TODAY }, note: null });
}

async function listTablesWithCat(app, catId) {
  const tableNames = [];
  for (const tableName of CAT_TABLES) {
    const rows = await selectRows(app, `SELECT 1 FROM ${tableName} WHERE catId = '${catId}'`);
    if (rows.length > 0) tableNames.push(tableName);
  }
  return tableNames;
}

test('check 11: deleting a cat removes all of its records and files, and no other cat’s', async () => {
  const seed = { scores: [{ daysAgo: 3, score: 5 }], mealDayCount: 5 };
  const app = await renderApp({
    cats: [seed, { ...seed, name: 'Biscuit' }],
    isPremium: true,
    url: '/calorie-target',
  });
  const [miso, biscuit] = app.cats;
  let keptReport;
  await act(async () => {
    keptReport = await addRemainingRecords(app, biscuit);
    await exportReportPdf(app.files, await addRemainingRecords(app, miso), miso.name);
  });
  expect(await listTablesWithCat(app, miso.id)).toEqual(CAT_TABLES);

  await pressControl('Change the plan');
  await pressControl('Delete Miso');

  expect(screen.queryByText('Miso')).toBeNull();
  expect(await listTablesWithCat(app, miso.id)).toEqual([]);
  expect(await listTablesWithCat(app, biscuit.id)).toEqual(CAT_TABLES);
  expect(app.files.list('photos').sort()).toEqual(['Biscuit-bcs.jpg', 'Biscuit.jpg']);
  expect(app.files.list('reports').sort()).toEqual([`${keptReport.id}.html`, `${keptReport.id}.pdf`]);
  expect(app.files.list('exports')).toEqual([]);
});
