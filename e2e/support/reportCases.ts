import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createDailySeed, loadScenario } from '../../dev/scenarios/scenarios';
import { seedCat, type CatSeed } from '../../dev/scenarios/seedCat';
import { listCats } from '../../src/cats/catRepository';
import { generateReport } from '../../src/reports/reportCommands';
import type { PdfPrinter } from '../../src/services/pdfPrinter';
import { shiftDays } from '../../src/utils/localDate';
import { createTestContext, type TestContext } from '../../test/createTestContext';
import { seedMealsByKcal } from '../../test/reportFixtures';
import { buildWeighIns } from '../../test/weightSeries';

const TODAY = '2027-01-10';
const POINTS_PER_INCH = 72;
const LONG_NAME = 'Sir Wellington von Whiskerberg';
const SENTENCES =
  'She begs at night and steals from the other cat’s bowl when we are out. Could we try a different food? ';
const FULL_NOTE = `${SENTENCES.repeat(5).slice(0, 491)} The end.`;
const MARKUP_TEXT = '<b>&"Mia"';

export const PAPERS = {
  Letter: { regionCode: 'US', width: 612, height: 792 },
  A4: { regionCode: 'DE', width: 595, height: 842 },
};

type ReportCase = {
  seedData(context: TestContext): Promise<unknown>;
  /** The start of the period; 3 months by default. */
  daysAgo?: number;
  note?: string;
  hasSystemFont?: boolean;
  expectedTexts: (string | RegExp)[];
};

/** Fills every section: 20 years, 40 scores, 12 foods with long names, the vet's figure and a rapid loss. */
async function seedFullestCat(context: TestContext, name: string) {
  const seed = createDailySeed(TODAY);
  const cat = await seedCat(context, {
    ...seed,
    name,
    neuterDate: '2007-09-28',
    goal: 'gain',
    targetWeightKg: 4.9,
    kcalOverride: 265,
    weighIns: seed.weighIns?.map((weighIn) => ({
      ...weighIn,
      weightKg: weighIn.weightKg - 0.03 * Math.max(0, 14 - weighIn.daysAgo),
    })),
    scores: Array.from({ length: 40 }, (_, index) => ({
      daysAgo: 180 * (39 - index),
      score: 4 + (Math.floor(index / 3) % 4),
    })),
    mealDayCount: 7000,
  });
  await context.database.write((transaction) =>
    transaction.run(
      `UPDATE meals SET foodName = 'Prescription Diet Metabolic and Urinary Stress Chicken Stew, recipe ' || (rowid % 3) || time`,
    ),
  );
  return cat;
}

function createSeeder(seed: CatSeed) {
  return (context: TestContext) => seedCat(context, seed);
}

export const REPORT_CASES: Record<string, ReportCase> = {
  'a diet': {
    seedData: (context) => loadScenario(context, 'diet'),
    note: 'She begs at night but is more playful.\nShould we keep this pace?',
    expectedTexts: [
      /Target (5\.2 kg|11\.5 lb)/,
      'BCS 6/9',
      /\d+% of 92 logged days within target/,
      '195 kcal a day',
      'Chicken pâté',
      'Should we keep this pace?',
    ],
  },
  'a kitten': {
    seedData: (context) => loadScenario(context, 'kitten'),
    daysAgo: 183,
    expectedTexts: ['Life stage: Kitten', 'No scores in this period', 'Factor for a growing kitten × 2.5'],
  },
  'no meals': {
    seedData: createSeeder({
      weighIns: [60, 30, 0].map((daysAgo) => ({ daysAgo, weightKg: 4 + daysAgo / 600 })),
      scores: [{ daysAgo: 10, score: 5 }],
    }),
    expectedTexts: ['No meals logged', 'BCS 5/9'],
  },
  'an ended rapid loss, a new low reading and recent meals': {
    seedData: createSeeder({
      weighIns: buildWeighIns([5, 5, 5, 5, 4.8, 4.6, 4.4, 4.2, 4.2, 4.2, 4.2, 4.2, 4.1]),
      mealDayCount: 11,
    }),
    note: FULL_NOTE,
    expectedTexts: [
      'a week up to Dec 6, 2026',
      'The last weigh-ins fell',
      'Meal logging began on Dec 31, 2026',
    ],
  },
  'one weigh-in': {
    seedData: createSeeder({}),
    expectedTexts: ['Only weigh-in', '4.0 kg', 'A trend needs weigh-ins on at least two days.'],
  },
  'markup in a name, a food and a note': {
    async seedData(context) {
      const cat = await seedCat(context, { name: MARKUP_TEXT });
      await seedMealsByKcal(context, cat.id, [{ daysAgo: 1, kcal: 240, food: { name: '<img src=x>' } }]);
    },
    note: `${MARKUP_TEXT} </p><script>alert(1)</script> &amp;`,
    expectedTexts: [
      `${MARKUP_TEXT} Female`,
      '<img src=x>',
      `${MARKUP_TEXT} </p><script>alert(1)</script> &amp;`,
    ],
  },
  '20 years, 40 scores, a 30-character name and a full note': {
    seedData: (context) => seedFullestCat(context, LONG_NAME),
    daysAgo: 7299,
    note: FULL_NOTE,
    expectedTexts: [
      LONG_NAME,
      '7,300 days',
      '40 scores',
      '9 other foods',
      'Caution: rapid loss.',
      'the vet’s figure',
      FULL_NOTE,
    ],
  },
  'the widest name and note': {
    seedData: (context) => seedFullestCat(context, 'W'.repeat(30)),
    daysAgo: 7299,
    note: 'W'.repeat(500),
    expectedTexts: ['W'.repeat(500)],
  },
  'a note of 250 lines': {
    seedData: (context) => loadScenario(context, 'diet'),
    note: Array(250).fill('x').join('\n'),
    expectedTexts: [Array(250).fill('x').join(' / ')],
  },
  'a full page in the system font': {
    seedData: (context) => seedFullestCat(context, LONG_NAME),
    daysAgo: 7299,
    note: FULL_NOTE,
    hasSystemFont: true,
    expectedTexts: [LONG_NAME, FULL_NOTE],
  },
};

function readFont(weightName: string): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/figtree/${weightName}/Figtree_${weightName}.ttf`),
    'base64',
  );
}

/** Generates the case's report with Chromium as the printer. `page` is left showing it in print media. */
export async function printReportCase(
  page: Page,
  reportCase: ReportCase,
  regionCode: string,
): Promise<Buffer> {
  const { seedData, daysAgo = 92, note = null, hasSystemFont } = reportCase;
  const context = await createTestContext();
  context.locale.regionCode = regionCode;
  await seedData(context);

  let pdf: Buffer = Buffer.alloc(0);
  const pdfPrinter: PdfPrinter = {
    async loadFonts() {
      if (hasSystemFont) throw new Error('The font assets are unavailable.');
      return { regular: readFont('400Regular'), semibold: readFont('600SemiBold') };
    },
    async renderPdf(html, { width, height }) {
      await page.emulateMedia({ media: 'print' });
      await page.setContent(html);
      pdf = await page.pdf({
        width: `${width / POINTS_PER_INCH}in`,
        height: `${height / POINTS_PER_INCH}in`,
      });
      return 'file:///cache/report.pdf';
    },
    printFile: () => Promise.reject(new Error('generateReport must not call printFile.')),
  };
  const [cat] = await context.database.read(listCats);
  await generateReport({ ...context, pdfPrinter }, cat, {
    period: { from: shiftDays(TODAY, -daysAgo), to: TODAY },
    note,
  });
  context.connection.close();
  return pdf;
}
