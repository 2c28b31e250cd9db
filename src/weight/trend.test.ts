import fc from 'fast-check';

import { buildReadings } from '../../test/weightSeries';
import { shiftDays } from '../utils/localDate';
import { estimateTrend } from './trend';

const getTrendWeights = (readings) => estimateTrend(readings).points.map((point) => point.trendKg);
const repeatWeight = (weightKg, count) => Array(count).fill(weightKg);

const historyArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(fc.integer({ min: 1, max: 14 }), fc.integer({ min: 1, max: 2000 })),
      fc.integer({ min: 200, max: 15_000 }),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((entries) => {
    let date = '2005-01-01';
    return entries.map(([intervalDays, grams]) => {
      date = shiftDays(date, intervalDays);
      return { date, weightKg: grams / 1000 };
    });
  });

describe('points', () => {
  test('is empty without readings', () => {
    expect(estimateTrend([])).toEqual({ points: [], weeklyChangePercent: null, isPaceSignificant: false });
  });

  test.each([[[4.2]], [[4.2, 4.6]]])('passes through the readings %j', (weightsKg) => {
    expect(getTrendWeights(buildReadings(weightsKg))).toEqual(weightsKg);
  });

  test.each([3, 4, 50])('is flat for %i identical readings', (count) => {
    for (const trendKg of getTrendWeights(buildReadings(repeatWeight(4, count))))
      expect(trendKg).toBeCloseTo(4, 6);
  });

  test('follows a kitten from 0.2 kg', () => {
    const weightsKg = [0.2, 0.3, 0.4, 0.5, 0.62, 0.75, 0.86, 0.98];

    getTrendWeights(buildReadings(weightsKg)).forEach((trendKg, index) => {
      expect(Math.abs(trendKg - weightsKg[index])).toBeLessThan(0.06);
    });
  });

  test('follows a change that two readings show', () => {
    expect(getTrendWeights(buildReadings([...repeatWeight(4, 8), 3.7, 3.7])).at(-1)).toBeCloseTo(3.7, 1);
  });

  test('keeps the levels on both sides of a gap of a year', () => {
    const trendWeights = getTrendWeights([
      ...buildReadings(repeatWeight(4, 6), 7, '2025-02-10'),
      ...buildReadings(repeatWeight(5, 6), 7, '2026-04-05'),
    ]);

    expect(trendWeights[5]).toBeCloseTo(4, 1);
    expect(trendWeights[6]).toBeCloseTo(5, 1);
  });

  test.each([
    ['yearly readings', [4, 4.5, 5.2, 5.6, 5, 4.6], 365],
    ['yearly readings from a kitten', [1.1, 4.1, 4.4, 4.5, 4.7], 365],
    ['a drop at the last quarterly reading', [...repeatWeight(5, 7), 4.5], 91],
  ])('follows %s', (_, weightsKg, intervalDays) => {
    getTrendWeights(buildReadings(weightsKg, intervalDays)).forEach((trendKg, index) => {
      expect(Math.abs(trendKg - weightsKg[index])).toBeLessThan(0.1);
    });
  });

  test('moves under 1.5% for one wrong reading at any index', () => {
    const wrongGramsArbitrary = fc.oneof(
      fc.integer({ min: 200, max: 3600 }),
      fc.integer({ min: 4400, max: 15_000 }),
    );
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 11 }), wrongGramsArbitrary, (wrongIndex, wrongGrams) => {
        const weightsKg = repeatWeight(4, 12);
        weightsKg[wrongIndex] = wrongGrams / 1000;
        for (const trendKg of getTrendWeights(buildReadings(weightsKg)))
          expect(Math.abs(trendKg - 4)).toBeLessThan(0.06);
      }),
    );
  });

  test('has one point per reading, inside a finite positive band, for any history', () => {
    fc.assert(
      fc.property(historyArbitrary, (readings) => {
        const { points } = estimateTrend(readings);

        expect(points.map((point) => point.date)).toEqual(readings.map((reading) => reading.date));
        expect(
          points.filter(
            ({ lowerKg, trendKg, upperKg }) =>
              !(0 < lowerKg && lowerKg <= trendKg && trendKg <= upperKg && upperKg < 1000),
          ),
        ).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('pace', () => {
  test('measures a steady loss', () => {
    const trend = estimateTrend(buildReadings(Array.from({ length: 12 }, (_, week) => 6 * 0.99 ** week)));

    expect(trend.weeklyChangePercent).toBeCloseTo(-1, 1);
    expect(trend.isPaceSignificant).toBe(true);
  });

  test('is not significant for noise around one weight', () => {
    expect(estimateTrend(buildReadings([4, 4.1, 3.9, 4, 4.1, 4, 3.9, 4.1])).isPaceSignificant).toBe(false);
  });

  test.each([
    ['two readings', buildReadings([5, 4.8], 30)],
    ['under two weeks of readings', buildReadings([5, 4.9, 4.9, 4.8], 3)],
    ['one reading since a gap', [...buildReadings([5, 4.9, 4.8, 4.7]), { date: '2027-11-14', weightKg: 4 }]],
  ])('is null with %s', (_, readings) => {
    expect(estimateTrend(readings).weeklyChangePercent).toBeNull();
  });

  test('is finite or null for any history', () => {
    fc.assert(
      fc.property(historyArbitrary, (readings) =>
        Number.isFinite(estimateTrend(readings).weeklyChangePercent ?? 0),
      ),
    );
  });
});
