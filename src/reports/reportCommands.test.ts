import { createDailySeed } from '../../dev/scenarios/scenarios';
import { seedCat } from '../../dev/scenarios/seedCat';
import { createTestContext } from '../../test/createTestContext';
import { createFakePdfPrinter, RENDERED_PDF_URI } from '../../test/fakes/pdfPrinter';
import { ENTITLEMENT, FREE_REPORT_USED } from '../premium/entitlement';
import { deleteReport, generateReport } from './reportCommands';
import { createExportFileName, exportReportPdf } from './reportFiles';
import { listReports } from './reportRepository';

const TODAY = '2027-01-10';
const INPUT = { period: { from: '2026-10-10', to: TODAY }, note: null };

async function createFixture(seed = {}) {
  const context = { ...(await createTestContext()), pdfPrinter: createFakePdfPrinter() };
  return { context, cat: await seedCat(context, seed) };
}

function setPremium({ preferences }, premium) {
  return preferences.set(ENTITLEMENT, { premium, productId: null, lastVerifiedAt: null });
}

function loadReports(context, cat) {
  return context.database.read((reader) => listReports(reader, cat.id));
}

function failStatement(context, pattern) {
  context.connection.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('Injected failure');
  };
}

describe('generateReport', () => {
  test('stores the record', async () => {
    const { context, cat } = await createFixture();

    await generateReport(context, cat, INPUT);

    expect(await loadReports(context, cat)).toMatchObject([
      { fromDate: '2026-10-10', toDate: TODAY, createdDate: TODAY },
    ]);
  });

  test('stores the rendered PDF with the HTML that it was rendered from', async () => {
    const { context, cat } = await createFixture();

    const { id } = await generateReport(context, cat, INPUT);

    expect(await context.files.read('reports', `${id}.pdf`, 'utf8')).toBe(RENDERED_PDF_URI);
    expect(await context.files.read('reports', `${id}.html`, 'utf8')).toBe(
      context.pdfPrinter.renderPdf.mock.lastCall[0],
    );
  });

  test.each([
    ['US', { width: 612, height: 792 }],
    ['CA', { width: 612, height: 792 }],
    ['GB', { width: 595, height: 842 }],
    [null, { width: 595, height: 842 }],
  ])('region %s gets paper of %j points', async (regionCode, expectedSize) => {
    const { context, cat } = await createFixture();
    context.locale.regionCode = regionCode;

    await generateReport(context, cat, INPUT);

    expect(context.pdfPrinter.renderPdf).toHaveBeenCalledWith(expect.any(String), expectedSize);
  });

  test('uses the system font if the fonts cannot be read', async () => {
    const { context, cat } = await createFixture();
    context.pdfPrinter.loadFonts.mockRejectedValue(new Error('Injected failure'));

    await generateReport(context, cat, INPUT);

    expect(context.pdfPrinter.renderPdf.mock.lastCall[0]).not.toContain('@font-face');
  });

  test('refuses a read-only cat', async () => {
    const { context } = await createFixture();
    const secondCat = await seedCat(context, { name: 'Pixel' });

    await expect(generateReport(context, secondCat, INPUT)).rejects.toThrow('read-only');
  });

  test('runs as many statements for 2 years as for 1 month', async () => {
    const { context, cat } = await createFixture(createDailySeed(TODAY, 731));
    await setPremium(context, true);
    async function countStatements(from) {
      context.connection.onStatement = jest.fn();
      await generateReport(context, cat, { period: { from, to: TODAY }, note: null });
      return context.connection.onStatement.mock.calls.length;
    }

    expect(await countStatements('2025-01-10')).toBe(await countStatements('2026-12-10'));
  });
});

describe.each([
  [
    'the renderer',
    (context) => context.pdfPrinter.renderPdf.mockRejectedValue(new Error('Injected failure')),
  ],
  [
    'writing a file',
    (context) => jest.spyOn(context.files, 'write').mockRejectedValue(new Error('Injected failure')),
  ],
  ['the insert', (context) => failStatement(context, /INSERT INTO reports/)],
  [
    'storing the flag',
    (context) =>
      jest.spyOn(context.keyValueStorage, 'multiSet').mockRejectedValue(new Error('Injected failure')),
  ],
  ['the commit', (context) => failStatement(context, /COMMIT/)],
])('if %s fails', (_step, injectFailure) => {
  async function generateWithFailure() {
    const { context, cat } = await createFixture();
    injectFailure(context);
    await expect(generateReport(context, cat, INPUT)).rejects.toThrow('Injected failure');
    return { context, cat };
  }

  test('no record or file remains', async () => {
    const { context, cat } = await generateWithFailure();

    expect(await loadReports(context, cat)).toEqual([]);
    expect(context.files.list('reports')).toEqual([]);
  });

  test('the free report is not spent', async () => {
    const { context } = await generateWithFailure();

    expect(context.preferences.get(FREE_REPORT_USED)).toBe(false);
  });
});

describe('the free report', () => {
  test('a second report is refused', async () => {
    const { context, cat } = await createFixture();
    await generateReport(context, cat, INPUT);

    await expect(generateReport(context, cat, INPUT)).rejects.toThrow('requires the premium entitlement');
    expect(context.preferences.get(FREE_REPORT_USED)).toBe(true);
  });

  test('only one of two simultaneous requests succeeds', async () => {
    const { context, cat } = await createFixture();

    await Promise.allSettled([generateReport(context, cat, INPUT), generateReport(context, cat, INPUT)]);

    expect(await loadReports(context, cat)).toHaveLength(1);
  });

  test('deleting it does not restore it', async () => {
    const { context, cat } = await createFixture();

    await deleteReport(context, await generateReport(context, cat, INPUT));

    await expect(generateReport(context, cat, INPUT)).rejects.toThrow('requires the premium entitlement');
  });

  test('premium lifts the limit', async () => {
    const { context, cat } = await createFixture();
    await generateReport(context, cat, INPUT);
    await setPremium(context, true);

    await generateReport(context, cat, INPUT);

    expect(await loadReports(context, cat)).toHaveLength(2);
  });

  test('a report made with premium does not spend it', async () => {
    const { context, cat } = await createFixture();
    await setPremium(context, true);

    await generateReport(context, cat, INPUT);

    expect(context.preferences.get(FREE_REPORT_USED)).toBe(false);
  });
});

test('deleting a report removes its files and its shared copy', async () => {
  const { context, cat } = await createFixture();
  const report = await generateReport(context, cat, INPUT);
  await exportReportPdf(context.files, report, cat.name);

  await deleteReport(context, report);

  expect([...context.files.list('reports'), ...context.files.list('exports')]).toEqual([]);
});

test.each([
  ['Miso', 'Miso'],
  ['Mr. Whiskers', 'Mr-Whiskers'],
  ['<b>&"Mia"', 'b-Mia'],
  ['../a/b\\c:%20#?', 'a-b-c-20'],
  ['Zoë', 'Zoë'],
  ['みかん', 'みかん'],
  ['Tom\u202Egpj', 'Tom-gpj'],
  ['🐈', 'Cat'],
])('the file of a cat named %s starts with %s', (catName, expectedPrefix) => {
  expect(createExportFileName(catName, TODAY)).toBe(`${expectedPrefix}-vet-report-2027-01-10.pdf`);
});
