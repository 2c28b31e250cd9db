import { seedCat } from '../../../dev/scenarios/seedCat';
import { createTestContext } from '../../../test/createTestContext';
import { extractText, seedMealsByKcal } from '../../../test/reportFixtures';
import { buildWeighIns } from '../../../test/weightSeries';
import { loadReportData } from '../reportData';
import { choosePaperSize } from './paperSize';
import { buildReportHtml } from './reportHtml';

const TODAY = '2027-01-10';

async function buildHtml({
  seed = {},
  meals = [],
  period = { from: '2026-10-10', to: TODAY },
  ...options
} = {}) {
  const context = await createTestContext();
  const cat = await seedCat(context, seed);
  await seedMealsByKcal(context, cat.id, meals);
  const data = await loadReportData(context.database, cat, period, TODAY);
  return buildReportHtml(data, {
    note: null,
    unit: 'kg',
    paperSize: choosePaperSize('US'),
    fonts: null,
    ...options,
  });
}

async function buildText(options?) {
  return extractText(await buildHtml(options));
}

const LOSING_SEED = { weighIns: buildWeighIns([6, 5.94, 5.88, 5.82, 5.76, 5.7, 5.65, 5.59, 5.53]) };
const ENDED_LOSS_SEED = { weighIns: buildWeighIns([5, 5, 5, 5, 5, 5, 4.8, 4.6, 4.4, 4.2, 4.2]) };

test('the header names the cat and the period', async () => {
  expect(await buildText()).toContain(
    'Miso Female · 5 years · Neutered · Life stage: Adult Tabbyweight Vet report Oct 10, 2026 – Jan 10, 2027',
  );
});

describe('weight', () => {
  test('start, end and change come from the weigh-ins', async () => {
    expect(await buildText({ seed: LOSING_SEED })).toContain(
      'Start 6.0 kg Nov 15, 2026 End 5.5 kg Jan 10, 2027 Change −470 g −7.8% in 56 days',
    );
  });

  test('the pace is the trend’s weekly change', async () => {
    expect(await buildText({ seed: LOSING_SEED })).toMatch(/Pace −(0\.9|1|1\.1)% a week/);
  });

  test('an unclear pace is replaced by the average over the period', async () => {
    expect(await buildText({ seed: ENDED_LOSS_SEED })).toMatch(
      /Pace −1\.[78]% a week Average over the period/,
    );
  });

  test('a period in the past has its own average, not today’s pace', async () => {
    const seed = { weighIns: buildWeighIns([...Array(12).fill(5), 5.05, 5.1, 5.15, 5.2, 5.25, 5.3]) };

    expect(await buildText({ seed, period: { from: '2026-09-01', to: '2026-10-31' } })).toContain(
      'Pace Steady Average over the period',
    );
  });

  test('weigh-ins of a single week give no pace', async () => {
    expect(await buildText({ seed: { weighIns: buildWeighIns([5, 4.9]) } })).toContain(
      'Pace Not known Needs two weeks of weigh-ins',
    );
  });

  test('pounds come with kilograms', async () => {
    const text = await buildText({ seed: { ...LOSING_SEED, goal: 'lose', targetWeightKg: 5 }, unit: 'lb' });

    expect(text).toContain('Start 13.2 lb 6.0 kg');
    expect(text).toContain('target 11.0 lb (5.0 kg)');
  });

  test('weigh-ins outside the period are neither its start nor its end', async () => {
    const text = await buildText({ seed: LOSING_SEED, period: { from: '2026-11-20', to: '2026-12-22' } });

    expect(text).toContain('Start 5.9 kg Nov 22, 2026 End 5.7 kg Dec 20, 2026');
  });

  test('a period without weigh-ins names the latest one', async () => {
    expect(await buildText({ seed: { weighIns: [{ daysAgo: 400, weightKg: 4 }] } })).toContain(
      'No weigh-ins in this period. The latest is 4.0 kg on Dec 6, 2025.',
    );
  });

  test('a loss of 3% in a week gets the caution', async () => {
    expect(await buildText({ seed: { weighIns: buildWeighIns([5, 4.85]) } })).toContain(
      'Caution: rapid loss. The last weigh-ins fell by about 3% a week',
    );
  });

  test('a rapid loss that has ended gets the caution, with its date', async () => {
    expect(await buildText({ seed: ENDED_LOSS_SEED })).toContain(
      'Caution: rapid loss. The weight fell by about 4.5% a week up to Jan 3, 2027',
    );
  });

  test('a loss of 2% in a week gets no caution', async () => {
    expect(await buildText({ seed: { weighIns: buildWeighIns([5, 4.9]) } })).not.toContain('Caution');
  });
});

describe('body condition', () => {
  const createScores = (values) =>
    values.map((score, index) => ({ daysAgo: 10 * (values.length - 1 - index), score }));

  test('the latest score leads, with its class', async () => {
    expect(await buildText({ seed: { scores: createScores([8, 6]) } })).toContain(
      'BCS 6/9 Slightly overweight',
    );
  });

  test('a long history is counted, and lists the first and the last three', async () => {
    const text = await buildText({ seed: { scores: createScores([9, 8, 8, 7, 6, 5]) } });

    expect(text).toContain('6 scores; first and last 3 listed');
    expect(text).toContain('9/9 Nov 21, 2026 7/9 Dec 21, 2026 6/9 Dec 31, 2026 5/9 Jan 10, 2027');
  });

  test('a period without scores names the last one before it', async () => {
    expect(await buildText({ seed: { scores: [{ daysAgo: 100, score: 7 }] } })).toContain(
      'The last one before it was BCS 7/9, on Oct 2, 2026.',
    );
  });
});

describe('compliance', () => {
  const meals = [240, 240, 200, 300].map((kcal, index) => ({ daysAgo: index + 1, kcal }));

  test('the percentage comes with the days under, within, over and not logged', async () => {
    expect(await buildText({ meals })).toContain(
      '50% of 4 logged days within target Under below 90% 1 day Within 90–110% 2 days Over above 110% 1 day Not logged 0 days',
    );
  });

  test('a first meal inside the period is dated', async () => {
    expect(await buildText({ meals })).toContain('Meal logging began on Jan 6, 2027.');
  });

  test('a period after the first meal counts all its days', async () => {
    const text = await buildText({ meals: [...meals, { daysAgo: 200, kcal: 240 }] });

    expect(text).toContain('Not logged 88 days');
    expect(text).not.toContain('Meal logging began');
  });

  test('the mean intake is compared with the target', async () => {
    expect(await buildText({ meals })).toContain(
      'Mean intake 245 kcal a day, 102% of the mean target of 240.',
    );
  });

  test('without a logged day it says "No meals logged", not 0%', async () => {
    const text = await buildText();

    expect(text).toContain('No meals logged');
    expect(text).not.toContain('0%');
  });
});

describe('foods', () => {
  const createMeal = (name, kcal, fields = {}) => ({ daysAgo: 1, kcal, food: { name, ...fields } });

  test('foods are ranked by their share of calories', async () => {
    const meals = [createMeal('Pâté', 50, { type: 'wet' }), createMeal('Indoor', 150, { brand: 'Acme' })];

    expect(await buildText({ meals })).toContain('Acme Indoor Dry 75% Pâté Wet 25%');
  });

  test('foods beyond the main ones are counted', async () => {
    const meals = [40, 30, 20, 6, 4].map((kcal) => createMeal(`Food ${kcal}`, kcal));

    expect(await buildText({ meals })).toContain('Food 20 Dry 20% 2 other foods 10%');
  });

  test('the treat share covers all treats', async () => {
    const meals = [
      createMeal('Indoor', 180),
      createMeal('Stick', 12, { type: 'treat' }),
      createMeal('Bite', 8, { type: 'treat' }),
    ];

    expect(await buildText({ meals })).toContain('All treats 10%');
  });

  test('a name that is too wide keeps its start and its end', async () => {
    const meals = [createMeal(`Acme ${'Premium '.repeat(8)}Salmon`, 240)];

    expect(await buildText({ meals })).toMatch(/Acme Premium.*….*Premium Salmon Dry/);
  });
});

describe('plan', () => {
  test('a kitten’s Maintain goal reads as growth', async () => {
    expect(await buildText({ seed: { birthDate: '2026-07-01' } })).toContain('Normal growth');
  });

  test('shows the calculation at the target weight for a loss', async () => {
    expect(await buildText({ seed: { goal: 'lose', targetWeightKg: 3.5 } })).toContain(
      '145 kcal a day Lose weight, target 3.5 kg RER at the target weight of 3.5 kg 179 kcal Factor for gradual weight loss × 0.8',
    );
  });

  test('shows the vet’s figure beside what the calculation would give', async () => {
    const text = await buildText({ seed: { kcalOverride: 212 } });

    expect(text).toContain('212 kcal a day, the vet’s figure');
    expect(text).toContain('Calculated, not in use 240 kcal');
  });
});

describe('the owner’s text', () => {
  test('markup in a name or a note stays text', async () => {
    const html = await buildHtml({ seed: { name: '<b>&"Mia"' }, note: '<script>1</script>' });

    expect(html).not.toMatch(/<b>|<script>/);
    expect(extractText(html)).toMatch(/^<b>&"Mia" .* <script>1<\/script>/);
  });

  test('a short note keeps its line breaks', async () => {
    expect(await buildHtml({ note: 'Eats well\r\nSleeps more' })).toContain('Eats well\nSleeps more');
  });

  test('a note of many lines shows its breaks as slashes', async () => {
    expect(await buildText({ note: [...'abcdefgh'].join('\n') })).toContain('a / b / c / d / e / f / g / h');
  });

  test('without a note there is no note section', async () => {
    expect(await buildText()).not.toContain('Owner’s note');
  });
});
