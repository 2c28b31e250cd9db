import { shiftDays } from '../utils/localDate';
import { detectRapidLoss, detectWeightDrift, findPastRapidLoss } from './alerts';
import { estimateTrend } from './trend';

const START_DATE = '2025-01-06';
const createReadings = (weightsKg, intervalDays = 7) =>
  weightsKg.map((weightKg, index) => ({ date: shiftDays(START_DATE, index * intervalDays), weightKg }));
const createRamp = (startKg, weeklyRatio, count) =>
  Array.from({ length: count }, (_, week) => startKg * weeklyRatio ** week);

describe('detectRapidLoss', () => {
  it('reports 5.00 to 4.85 kg in 7 days, unconfirmed', () => {
    expect(detectRapidLoss(createReadings([5, 4.85]))).toEqual({
      weeklyLossPercent: 3,
      isConfirmedByTrend: false,
    });
  });

  it.each([
    ['no readings', [], 7],
    ['one reading', [5], 7],
    ['5.00 to 4.90 kg in 7 days', [5, 4.9], 7],
    ['5.00 to 4.95 kg overnight', [5, 4.95], 1],
    ['a gain', [5, 5.5], 7],
    ['a drop of 12% over 10 weeks', [5, 4.4], 70],
    ['one low reading in a week of daily readings', [...Array(13).fill(5), 4.8], 1],
  ])('ignores %s', (_, weightsKg, intervalDays) => {
    expect(detectRapidLoss(createReadings(weightsKg, intervalDays))).toBeNull();
  });

  it('compares the latest reading with the first in under a week of history', () => {
    expect(detectRapidLoss(createReadings([5, 4.95, 4.85], 2))?.weeklyLossPercent).toBeCloseTo(3);
  });

  it('compares the means of two 7-day windows', () => {
    const weightsKg = [...Array(7).fill(5), 4.9, 4.8, 4.9, 4.8, 4.9, 4.8, 4.85];

    expect(detectRapidLoss(createReadings(weightsKg, 1))?.weeklyLossPercent).toBeCloseTo(3);
  });

  it('divides the loss by the weeks between the windows', () => {
    expect(detectRapidLoss(createReadings([5, 4.7], 14))?.weeklyLossPercent).toBeCloseTo(3);
  });

  it('reports a drop of over 10% that the window mean hides', () => {
    expect(detectRapidLoss(createReadings([...Array(13).fill(5), 4.4], 1))?.weeklyLossPercent).toBeCloseTo(
      12,
    );
  });

  it('is not confirmed after one low reading', () => {
    expect(detectRapidLoss(createReadings([...Array(10).fill(5), 4.6]))?.isConfirmedByTrend).toBe(false);
  });

  it('is confirmed after a sustained loss', () => {
    expect(
      detectRapidLoss(createReadings([...Array(8).fill(5), ...createRamp(5, 0.965, 4)]))?.isConfirmedByTrend,
    ).toBe(true);
  });

  it('uses the trend that it is given', () => {
    const trend = { points: [], weeklyChangePercent: -3, isPaceSignificant: true };

    expect(detectRapidLoss(createReadings([5, 4.85]), trend)?.isConfirmedByTrend).toBe(true);
  });
});

describe('findPastRapidLoss', () => {
  const ENDED_LOSS = [5, 5, 5, 5, 4.8, 4.5, 4.3, 4.3, 4.3];
  const findLoss = (weightsKg, window = {}) => {
    const readings = createReadings(weightsKg);
    return findPastRapidLoss(readings, estimateTrend(readings), {
      from: START_DATE,
      to: '2026-01-01',
      ...window,
    });
  };

  it('reports the fastest week with its date', () => {
    expect(findLoss(ENDED_LOSS)).toEqual({ weeklyLossPercent: 6.25, date: '2025-02-10' });
  });

  it.each([[{ to: '2025-02-02' }], [{ from: '2025-02-18' }]])(
    'ignores a loss outside the window %j',
    (window) => {
      expect(findLoss(ENDED_LOSS, window)).toBeNull();
    },
  );

  it.each([
    ['one low reading', [5, 5, 5, 5, 4.6, 5, 5, 5]],
    ['a diet of 1.5% a week', createRamp(6, 0.985, 12)],
    ['a loss at the latest reading', [5, 4.8]],
  ])('ignores %s', (_, weightsKg) => {
    expect(findLoss(weightsKg)).toBeNull();
  });
});

describe('detectWeightDrift', () => {
  it.each([
    ['gain', 1.004, 6.2, 0.247],
    ['loss', 0.996, -5.8, -0.233],
  ])('describes a slow %s', (direction, weeklyRatio, changePercent, changeKg) => {
    expect(detectWeightDrift(createReadings(createRamp(4, weeklyRatio, 16)))).toEqual({
      direction,
      changePercent: expect.closeTo(changePercent, 1),
      changeKg: expect.closeTo(changeKg, 2),
      sinceDate: START_DATE,
    });
  });

  it.each([
    ['no readings', []],
    ['two readings', [4, 4.5]],
    ['a stable weight', Array(20).fill(4)],
    ['a gain of 3%', createRamp(4, 1.002, 16)],
    ['one high reading', [...Array(20).fill(4), 4.4]],
    ['a gain that takes years', createRamp(4, 1.001, 150)],
    ['a gain that ended over six months ago', [...createRamp(4, 1.01, 11), ...Array(30).fill(4.42)]],
  ])('ignores %s', (_, weightsKg) => {
    expect(detectWeightDrift(createReadings(weightsKg))).toBeNull();
  });

  it.each([
    ['gain', 184, [4, 4.3, 4.7, 5.1, 5.6]],
    ['gain', 365, [4, 4, 4.6]],
    ['loss', 91, [5, 5, 5, 5, 4.25]],
  ])('reports a %s in readings %i days apart', (direction, intervalDays, weightsKg) => {
    expect(detectWeightDrift(createReadings(weightsKg, intervalDays))?.direction).toBe(direction);
  });

  it.each([
    ['quarterly readings within the noise', [4, 4.1, 3.9, 4, 4.1], 91],
    ['a gain between readings two years apart', [4, 4.3, 4.6], 730],
  ])('ignores %s', (_, weightsKg, intervalDays) => {
    expect(detectWeightDrift(createReadings(weightsKg, intervalDays))).toBeNull();
  });

  it('reports the fall that follows a larger rise', () => {
    expect(
      detectWeightDrift(createReadings([...createRamp(4, 1.012, 14), ...createRamp(4.7, 0.992, 11)]))
        ?.direction,
    ).toBe('loss');
  });

  it('uses the trend that it is given', () => {
    const flatTrend = estimateTrend(createReadings(Array(16).fill(4)));

    expect(detectWeightDrift(createReadings(createRamp(4, 1.004, 16)), flatTrend)).toBeNull();
  });
});
