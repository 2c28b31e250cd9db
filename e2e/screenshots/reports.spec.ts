import { test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { grantPremium } from '../support/grantPremium';

const NOTE_LABEL = 'Note for the vet (optional)';

test('The free report', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Reports', 'tab');
  await app.expectText('Your first report is free.');
  await captureScreen(app, 'reports-first');

  await app.press('Choose dates');
  await app.pickValue('To', '2026-09-01');
  await app.enterText(NOTE_LABEL, 'She begs at night but is more playful. Should we keep this pace?');
  await app.press('Generate report');
  await captureScreen(app, 'reports-custom-error');

  await app.press('6M, past 6 months', 'radio');
  await app.press('Generate report');
  await app.expectText('Pinch to zoom');
  await captureScreen(app, 'report-preview');
  await app.press('Back');
  await captureScreen(app, 'reports-free-used', { isBrief: true });
});

test('Progress and failure', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Reports', 'tab');
  await app.page.evaluate(() => {
    tabbyweight.services.pdfPrinter.renderPdf = () => Promise.reject(new Error('Injected failure'));
  });
  await app.press('Generate report');
  await captureScreen(app, 'reports-failure');

  await app.page.evaluate(() => {
    tabbyweight.services.pdfPrinter.renderPdf = () => new Promise(() => undefined);
  });
  await app.press('Generate report');
  await captureScreen(app, 'reports-generating', { isBrief: true });
});

test('Earlier reports, a read-only cat and missing reports', async ({ app }) => {
  await app.loadScenario('threeCats');
  await grantPremium(app);
  const catIds = await app.page.evaluate(() =>
    tabbyweight.services.database.read((reader) => reader.getAll('SELECT id FROM cats ORDER BY rowid')),
  );
  await app.setPreferences({ selectedCatId: catIds[1].id });
  await app.press('Reports', 'tab');
  for (const [rangeLabel, date] of [
    ['1Y, past year', '2026-11-20'],
    ['3M, past 3 months', '2027-01-04'],
    ['1M, past month', '2027-01-10'],
  ]) {
    await app.setTime(`${date}T15:00:00`);
    await app.press(rangeLabel, 'radio');
    await app.press('Generate report');
    await app.press('Back');
  }
  await captureScreen(app, 'reports-list', { height: 900 });

  await app.setPreferences({
    'premium.entitlement': { premium: false, productId: null, lastVerifiedAt: null },
  });
  await captureScreen(app, 'reports-read-only', { isBrief: true });

  await app.page.evaluate(() => {
    const { files } = tabbyweight.services;
    files.list('reports').forEach((fileName) => files.remove('reports', fileName));
  });
  await app.press(/^Dec 10, 2026/);
  await captureScreen(app, 'report-file-missing', { isBrief: true });
  await app.press('Back');

  await app.setPreferences({ selectedCatId: catIds[2].id });
  await captureScreen(app, 'reports-read-only-empty', { isBrief: true });
  await app.navigate('/report?reportId=unknown');
  await captureScreen(app, 'report-missing', { isBrief: true });
});
