import { buildReadings, listCompoundedWeights, SERIES_END_DATE } from '../../test/weightSeries';
import { detectRapidLoss, detectWeightDrift, findPastRapidLoss } from './alerts';
import { estimateTrend } from './trend';

describe('detectRapidLoss', () => {
  test('reports 5.00 to 4.85 kg in 7 days, unconfirmed', () => {
    expect(detectRapidLoss(buildReadings([5, 4.85]))).toEqual({
      weeklyLossPercent: 3,
      isConfirmedByTrend: false,
    });
  });

  test.each([
    ['no readings', [], 7],
    ['one reading', [5], 7],
    ['5.00 to 4.90 kg in 7 days', [5, 4.9], 7],
    ['5.00 to 4.95 kg overnight', [5, 4.95], 1],
    ['a gain', [5, 5.5], 7],
    ['a drop of 12% over 10 weeks', [5, 4.4], 70],
    ['one low reading in a week of daily readings', [...Array(13).fill(5), 4.8], 1],
  ])('ignores %s', (_, weightsKg, intervalDays) => {
    expect(detectRapidLoss(buildReadings(weightsKg, intervalDays))).toBeNull();
  });

  test('compares the latest reading with the first in under a week of history', () => {
    expect(detectRapidLoss(buildReadings([5, 4.95, 4.85], 2))?.weeklyLossPercent).toBeCloseTo(3);
  });

  test('compares the means of two 7-day windows', () => {
    const weightsKg = [...Array(7).fill(5), 4.9, 4.8, 4.9, 4.8, 4.9, 4.8, 4.85];

    expect(detectRapidLoss(buildReadings(weightsKg, 1))?.weeklyLossPercent).toBeCloseTo(3);
  });

  test('divides the loss by the weeks between the windows', () => {
    expect(detectRapidLoss(buildReadings([5, 4.7], 14))?.weeklyLossPercent).toBeCloseTo(3);
  });

  test('reports a drop of over 10% that the window mean hides', () => {
    expect(detectRapidLoss(buildReadings([...Array(13).fill(5), 4.4], 1))?.weeklyLossPercent).toBeCloseTo(12);
  });

  test('is not confirmed after one low reading', () => {
    expect(detectRapidLoss(buildReadings([...Array(10).fill(5), 4.6]))?.isConfirmedByTrend).toBe(false);
  });

  test('is confirmed after a sustained loss', () => {
    expect(
      detectRapidLoss(buildReadings([...Array(8).fill(5), ...listCompoundedWeights(5, -3.5, 4)]))
        ?.isConfirmedByTrend,
    ).toBe(true);
  });

  test('uses the trend that it is given', () => {
    const trend = { points: [], weeklyChangePercent: -3, isPaceSignificant: true };

    expect(detectRapidLoss(buildReadings([5, 4.85]), trend)?.isConfirmedByTrend).toBe(true);
  });
});

describe('findPastRapidLoss', () => {
  const ENDED_LOSS = [5, 5, 5, 5, 4.8, 4.5, 4.3, 4.3, 4.3];
  const findLoss = (weightsKg, window = {}) => {
    const readings = buildReadings(weightsKg);
    return findPastRapidLoss(readings, estimateTrend(readings), {
      from: '2026-01-01',
      to: SERIES_END_DATE,
      ...window,
    });
  };

  test('reports the fastest week with its date', () => {
    expect(findLoss(ENDED_LOSS)).toEqual({ weeklyLossPercent: 6.25, date: '2026-12-20' });
  });

  test.each([[{ to: '2026-12-12' }], [{ from: '2026-12-28' }]])(
    'ignores a loss outside the window %j',
    (window) => {
      expect(findLoss(ENDED_LOSS, window)).toBeNull();
    },
  );

  test.each([
    ['one low reading', [5, 5, 5, 5, 4.6, 5, 5, 5]],
    ['a diet of 1.5% a week', listCompoundedWeights(6, -1.5, 12)],
    ['a loss at the latest reading', [5, 4.8]],
  ])('ignores %s', (_, weightsKg) => {
    expect(findLoss(weightsKg)).toBeNull();
  });
});

describe('detectWeightDrift', () => {
  test.each([
    ['gain', 0.4, 6.2, 0.247],
    ['loss', -0.4, -5.8, -0.233],
  ])('describes a slow %s', (direction, stepPercent, changePercent, changeKg) => {
    expect(detectWeightDrift(buildReadings(listCompoundedWeights(4, stepPercent, 16)))).toEqual({
      direction,
      changePercent: expect.closeTo(changePercent, 1),
      changeKg: expect.closeTo(changeKg, 2),
      sinceDate: '2026-09-27',
    });
  });

  test.each([
    ['no readings', []],
    ['two readings', [4, 4.5]],
    ['a stable weight', Array(20).fill(4)],
    ['a gain of 3%', listCompoundedWeights(4, 0.2, 16)],
    ['one high reading', [...Array(20).fill(4), 4.4]],
    ['a gain that takes years', listCompoundedWeights(4, 0.1, 150)],
    ['a gain that ended over six months ago', [...listCompoundedWeights(4, 1, 11), ...Array(30).fill(4.42)]],
  ])('ignores %s', (_, weightsKg) => {
    expect(detectWeightDrift(buildReadings(weightsKg))).toBeNull();
  });

  test.each([
    ['gain', 184, [4, 4.3, 4.7, 5.1, 5.6]],
    ['gain', 365, [4, 4, 4.6]],
    ['loss', 91, [5, 5, 5, 5, 4.25]],
  ])('reports a %s in readings %i days apart', (direction, intervalDays, weightsKg) => {
    expect(detectWeightDrift(buildReadings(weightsKg, intervalDays))?.direction).toBe(direction);
  });

  test.each([
    ['quarterly readings within the noise', [4, 4.1, 3.9, 4, 4.1], 91],
    ['a gain between readings two years apart', [4, 4.3, 4.6], 730],
  ])('ignores %s', (_, weightsKg, intervalDays) => {
    expect(detectWeightDrift(buildReadings(weightsKg, intervalDays))).toBeNull();
  });

  test('reports the fall that follows a larger rise', () => {
    expect(
      detectWeightDrift(
        buildReadings([...listCompoundedWeights(4, 1.2, 14), ...listCompoundedWeights(4.7, -0.8, 11)]),
      )?.direction,
    ).toBe('loss');
  });

  test('uses the trend that it is given', () => {
    const flatTrend = estimateTrend(buildReadings(Array(16).fill(4)));

    expect(detectWeightDrift(buildReadings(listCompoundedWeights(4, 0.4, 16)), flatTrend)).toBeNull();
  });
});
