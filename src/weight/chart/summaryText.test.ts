import { buildReadings, listCompoundedWeights, SERIES_END_DATE } from '../../../test/weightSeries';
import { estimateTrend } from '../trend';
import { buildSummaryFigures, describePace } from './summaryText';

/** Returns the figures as an object from label to value. */
function buildFigureValues(readings, overrides = {}) {
  const figures = buildSummaryFigures({
    readings,
    trend: estimateTrend(readings),
    range: '6M',
    goal: 'maintain',
    targetWeightKg: null,
    unit: 'kg',
    today: SERIES_END_DATE,
    ...overrides,
  });
  return Object.fromEntries(figures.map(({ label, value }) => [label, value]));
}

// From 7.5 kg to 5.775 kg.
const diet = buildReadings(listCompoundedWeights(7.5, -1, 27));
const steady = buildReadings(listCompoundedWeights(4, 0, 27));

describe('buildSummaryFigures', () => {
  test('summarises a diet', () => {
    expect(buildFigureValues(diet, { goal: 'lose', targetWeightKg: 5 })).toEqual({
      'Past 6 months': '−1.7 kg',
      'Current pace': '−1% a week',
      'To target': '0.8 kg to lose',
      'At this pace': 'April 2027',
    });
  });

  test('summarises a gain in pounds', () => {
    const readings = buildReadings(listCompoundedWeights(3, 0.5, 27));
    expect(buildFigureValues(readings, { goal: 'gain', targetWeightKg: 3.8, unit: 'lb' })).toEqual({
      'Past 6 months': '+14.8 oz',
      'Current pace': '+0.5% a week',
      'To target': '0.8 lb to gain',
      'At this pace': 'June 2027',
    });
  });

  test('summarises a steady cat without a target', () => {
    expect(buildFigureValues(steady)).toEqual({ 'Past 6 months': 'No change', 'Current pace': 'Steady' });
  });

  test('says that one weigh-in is too little', () => {
    expect(buildFigureValues(buildReadings([5]), { goal: 'lose', targetWeightKg: 4.5 })).toEqual({
      'Past 6 months': 'Too few weigh-ins',
      'Current pace': 'Needs more weigh-ins',
      'To target': '0.5 kg to lose',
      'At this pace': 'No date yet',
    });
  });

  test('names the first date when the weigh-ins cover little of the range', () => {
    expect(buildFigureValues(buildReadings([4, 4.08]))).toMatchObject({ 'Since Jan 3': '+80 g' });
  });

  test('gives a small distance in grams', () => {
    expect(buildFigureValues(steady, { goal: 'lose', targetWeightKg: 3.97 })['To target']).toBe(
      '30 g to lose',
    );
  });

  test.each([
    ['lose', 4, 'Reached'],
    ['lose', 4.5, 'Reached'],
    ['gain', 3.9, 'Reached'],
    ['maintain', 4.05, 'On target'],
  ])('with the goal %s and a target of %d kg says "%s"', (goal, targetWeightKg, expectedValue) => {
    expect(buildFigureValues(steady, { goal, targetWeightKg }).Target).toBe(expectedValue);
  });

  test.each([
    ['moves away from the target', diet, 7],
    ['is steady', steady, 3.5],
  ])('gives no month when the trend %s', (_, readings, targetWeightKg) => {
    expect(buildFigureValues(readings, { targetWeightKg })['At this pace']).toBe('Not getting closer');
  });

  test('gives no month beyond two years', () => {
    const readings = buildReadings(listCompoundedWeights(9, -0.3, 27));
    expect(buildFigureValues(readings, { goal: 'lose', targetWeightKg: 5 })['At this pace']).toBe(
      'Over 2 years away',
    );
  });

  test('gives neither pace nor month while the pace is within the noise', () => {
    const trend = { ...estimateTrend(diet), isPaceSignificant: false };
    expect(buildFigureValues(diet, { trend, goal: 'lose', targetWeightKg: 5 })).toMatchObject({
      'Current pace': 'Not clear yet',
      'At this pace': 'No date yet',
    });
  });

  test('gives no month in the past', () => {
    const figures = buildFigureValues(diet, { goal: 'lose', targetWeightKg: 5.7, today: '2027-03-01' });
    expect(figures['At this pace']).toBe('March 2027');
  });

  test('gives neither pace nor month for a stale history', () => {
    expect(buildFigureValues(diet, { goal: 'lose', targetWeightKg: 5, today: '2027-04-01' })).toMatchObject({
      'Current pace': 'Needs a new weigh-in',
      'At this pace': 'No date yet',
    });
  });
});

describe('describePace', () => {
  test.each([
    [{ kind: 'changing', weeklyPercent: -0.94 }, 'Losing about 0.9% a week'],
    [{ kind: 'changing', weeklyPercent: 12.3 }, 'Gaining about 12% a week'],
    [{ kind: 'steady' }, 'Holding steady'],
  ])('describes %j', (pace, expectedText) => {
    expect(describePace(pace)).toBe(expectedText);
  });
});
