import * as fc from 'fast-check';

import { shiftDays } from '../utils/localDate';
import { estimateTextWidth } from './textWidth';
import { buildTimeTicks, createTimeScale } from './timeAxis';

function buildTicks(dayCount, { width = 358, fontSize = 12, to = '2027-01-10' } = {}) {
  const window = { from: shiftDays(to, -dayCount), to };
  const scale = createTimeScale(window, [fontSize * 2.5 + 8, width - 8]);
  return buildTimeTicks({ ...window, scale, width, fontSize });
}

const listLabels = (ticks) => ticks.map(({ label }) => label);

describe('createTimeScale', () => {
  test('is proportional to time', () => {
    const scale = createTimeScale({ from: '2027-01-01', to: '2027-01-11' }, [0, 100]);
    expect(['2027-01-01', '2027-01-03', '2027-01-11'].map(scale)).toEqual([0, 20, 100]);
  });

  test('centres a window of one date', () => {
    expect(createTimeScale({ from: '2027-01-01', to: '2027-01-01' }, [0, 100])('2027-01-01')).toBe(50);
  });
});

describe('buildTimeTicks', () => {
  test.each([
    ['days', 2, ['Jan 8', 'Jan 9', 'Jan 10']],
    ['Mondays', 31, ['Dec 14', 'Dec 21', 'Dec 28', 'Jan 4']],
    ['months', 92, ['Nov', 'Dec', 'Jan']],
    ['months', 183, ['Aug', 'Sep', 'Oct', 'Nov', 'Dec', 'Jan']],
    ['alternate months and the year', 366, ['Mar', 'May', 'Jul', 'Sep', 'Nov', '2027']],
    ['every fifth year', 7300, ['2010', '2015', '2020', '2025']],
  ])('labels %s in a window of %i days', (_, dayCount, expectedLabels) => {
    expect(listLabels(buildTicks(dayCount))).toEqual(expectedLabels);
  });

  test('uses a coarser interval at 200% text', () => {
    expect(listLabels(buildTicks(183, { width: 288, fontSize: 24 }))).toEqual(['Sep', 'Nov', 'Jan']);
  });

  test('labels the ends of the window when no interval gives two ticks', () => {
    expect(listLabels(buildTicks(5, { width: 230, fontSize: 24 }))).toEqual(['Jan 5', 'Jan 10']);
  });

  test('keeps at least two labels apart and inside the chart for any window', () => {
    const arbitraryCase = fc.record({
      dayCount: fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 400, max: 11_000 })),
      endOffset: fc.integer({ min: 0, max: 1500 }),
      width: fc.integer({ min: 288, max: 900 }),
      fontSize: fc.integer({ min: 10, max: 24 }),
    });
    const property = fc.property(arbitraryCase, ({ dayCount, endOffset, width, fontSize }) => {
      const ticks = buildTicks(dayCount, { width, fontSize, to: shiftDays('2026-01-01', endOffset) });
      const edges = ticks.flatMap(({ label, labelX }) => {
        const halfWidth = estimateTextWidth(label, fontSize) / 2;
        return [labelX - halfWidth, labelX + halfWidth];
      });
      const sequence = [-1e-6, ...edges, width + 1e-6];
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(sequence).toEqual([...sequence].sort((first, second) => first - second));
    });
    fc.assert(property, { numRuns: 1000 });
  });
});
