import * as fc from 'fast-check';

import { buildReadings, listCompoundedWeights, SERIES_END_DATE } from '../../../test/weightSeries';
import { estimateTextWidth } from '../../charts/textWidth';
import { shiftDays } from '../../utils/localDate';
import { estimateTrend } from '../trend';
import { buildWeightChartGeometry } from './geometry';
import { CHART_RANGES, getRangeWindow } from './ranges';

function buildGeometry(readings, { range = 'All', ...overrides } = {}) {
  return buildWeightChartGeometry({
    readings,
    trendPoints: estimateTrend(readings).points,
    ...getRangeWindow(range, readings, SERIES_END_DATE),
    targetWeightKg: null,
    unit: 'kg',
    markers: [],
    width: 358,
    height: 240,
    fontScale: 1,
    ...overrides,
  });
}

/** Lists the absolute coordinates of a path, including control points. */
function parsePoints(path) {
  return [...path.matchAll(/[MLC]([^A-Za-z]+)/g)].flatMap(([, coordinates]) =>
    [...coordinates.matchAll(/([^,]+),([^,]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) })),
  );
}

const diet = buildReadings(listCompoundedWeights(7.5, -0.9, 40));

describe('buildWeightChartGeometry', () => {
  test('returns null with fewer than two dates in the window', () => {
    expect(buildGeometry(buildReadings([4, 4.1], 32), { range: '1M' })).toBeNull();
  });

  test('shows two readings 30 days apart and the target line under 1M', () => {
    const geometry = buildGeometry(buildReadings([4, 3.9], 30), { range: '1M', targetWeightKg: 3.5 });
    expect(parsePoints(geometry.readingsPath)).toHaveLength(2);
    expect(geometry.target.label).toBe('Target 3.5 kg');
  });

  test('draws a straight line through two readings', () => {
    const geometry = buildGeometry(buildReadings([4, 4.3]));
    expect(parsePoints(geometry.trendPath)).toEqual(parsePoints(geometry.readingsPath));
  });

  test('gives a date the same trend in every range', () => {
    const trendsKg = CHART_RANGES.map((range) => buildGeometry(diet, { range }).points.at(-3).trendKg);
    expect(new Set(trendsKg).size).toBe(1);
  });

  test('runs the trend to the left edge when earlier data exists', () => {
    const leftEdgeX = parsePoints(buildGeometry(diet).trendPath)[0].x;
    const geometry = buildGeometry(diet, { range: '1M' });
    expect(geometry.points[0].x).toBeGreaterThan(leftEdgeX + 10);
    expect(parsePoints(geometry.trendPath)[0].x).toBe(leftEdgeX);
  });

  test('bridges a gap of a year with a connector and no band', () => {
    const geometry = buildGeometry([...buildReadings([4, 4.1], 7, '2026-01-01'), ...buildReadings([5, 5.1])]);
    const [gapStart, gapEnd] = parsePoints(geometry.gapPath);
    expect([gapStart.x, gapEnd.x]).toEqual(
      [1, 2].map((index) => expect.closeTo(geometry.points[index].x, 0)),
    );
    expect(geometry.bandPath.match(/M/g)).toHaveLength(2);
  });

  test('centres identical values as a flat line', () => {
    const { plot, trendPath } = buildGeometry(buildReadings([4, 4, 4, 4]));
    for (const { y } of parsePoints(trendPath)) expect(y).toBeCloseTo((plot.top + plot.bottom) / 2, 0);
  });

  test('does not start the axis of a kitten at zero', () => {
    const { valueTicks } = buildGeometry(buildReadings(listCompoundedWeights(0.3, 9, 30)));
    expect(Number(valueTicks[0].label)).toBeGreaterThan(0);
  });

  test('puts round ticks in pounds', () => {
    const { valueTicks } = buildGeometry(diet, { unit: 'lb' });
    expect(valueTicks.map(({ label }) => label)).toEqual(['12.0', '13.0', '14.0', '15.0', '16.0', '17.0']);
  });

  test('keeps a near target to scale', () => {
    const geometry = buildGeometry(diet, { targetWeightKg: 5 });
    expect(geometry.axisBreakPath).toBe('');
    expect(geometry.target.y).toBeCloseTo(geometry.valueTicks.find(({ label }) => label === '5.0').y);
  });

  test.each([
    [4, 'bottom'],
    [12, 'top'],
  ])('pins a distant target of %d kg to the %s and marks the break', (targetWeightKg, edge) => {
    const geometry = buildGeometry(buildReadings([8, 7.9, 7.7]), { targetWeightKg });
    expect(Math.abs(geometry.target.y - geometry.plot[edge])).toBeLessThan(8);
    expect(geometry.axisBreakPath).not.toBe('');
  });

  test('moves the target label away from the data', () => {
    const { target, plot } = buildGeometry(buildReadings([4, 4.02, 3.98, 4.01, 4.3, 4.6, 4.9, 5.2]), {
      targetWeightKg: 4,
    });
    expect(target.labelPosition.x).toBeGreaterThan((plot.left + plot.right) / 2);
  });

  test('lifts the target label above weigh-ins that lie along the whole line', () => {
    const weightsKg = Array.from({ length: 27 }, (_, index) => 4 + (index % 2 ? 0.015 : -0.015));
    const { target, points } = buildGeometry(buildReadings(weightsKg), { targetWeightKg: 4 });
    expect(target.labelPosition.y).toBeLessThan(Math.min(...points.map(({ y }) => y)));
  });

  test.each([
    ['6M', false],
    ['1Y', true],
  ])('switches to small dots where hollow ones would hide the trend: %s', (range, isDense) => {
    expect(buildGeometry(diet, { range }).isDense).toBe(isDense);
  });

  test('draws the markers in the window and labels the newest of two that collide', () => {
    const markers = [
      { date: '2020-01-01', label: 'Neutered' },
      { date: '2026-10-01', label: 'Goal: gain' },
      { date: '2026-10-03', label: 'Goal: lose' },
    ];
    const geometry = buildGeometry(diet, { markers });
    expect(geometry.markersPath.match(/M/g)).toHaveLength(2);
    expect(geometry.markerLabels.map(({ label }) => label)).toEqual(['Goal: lose']);
  });

  describe('with 20 years of daily readings', () => {
    const weightsKg = Array.from({ length: 7300 }, (_, index) => 4.5 + 0.05 * Math.sin(index * 1.7));
    weightsKg[3001] = 5.5;
    const buildLifetimeGeometry = () => buildGeometry(buildReadings(weightsKg, 1));

    test('draws a bounded number of dots', () => {
      expect(parsePoints(buildLifetimeGeometry().readingsPath).length).toBeLessThan(450);
    });

    test('still draws a single extreme reading', () => {
      const { readingsPath, points } = buildLifetimeGeometry();
      expect(Math.min(...parsePoints(readingsPath).map(({ y }) => y))).toBeCloseTo(points[3001].y, 0);
    });
  });
});

describe('for any valid history', () => {
  const arbitraryGrams = fc.integer({ min: 200, max: 15_000 });
  const arbitraryGapDays = fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 500 }));
  const arbitraryReadings = fc
    .tuple(
      arbitraryGrams,
      fc.constantFrom(0, 0.01, 0.2, 1),
      fc.array(fc.tuple(arbitraryGapDays, arbitraryGrams), { minLength: 2, maxLength: 40 }),
    )
    .map(([baseGrams, spread, steps]) => {
      let date = shiftDays(SERIES_END_DATE, 1);
      return steps
        .map(([gapDays, grams]) => {
          date = shiftDays(date, -gapDays);
          return { date, weightKg: Math.round(baseGrams + spread * (grams - baseGrams)) / 1000 };
        })
        .reverse();
    });
  const arbitraryOptions = fc.record({
    range: fc.constantFrom(...CHART_RANGES),
    unit: fc.constantFrom('kg', 'lb'),
    targetWeightKg: fc.option(arbitraryGrams.map((grams) => grams / 1000)),
    markers: fc.constantFrom([], [{ date: '2027-01-02', label: 'Neutered' }]),
    width: fc.integer({ min: 288, max: 800 }),
    height: fc.integer({ min: 280, max: 400 }),
    fontScale: fc.constantFrom(0.85, 1, 1.5, 2, 3.1),
  });

  function assertForAnyGeometry(assertGeometry) {
    const property = fc.property(arbitraryReadings, arbitraryOptions, (readings, options) => {
      const geometry = buildGeometry(readings, options);
      fc.pre(geometry !== null);
      assertGeometry(geometry);
    });
    fc.assert(property, { numRuns: 500 });
  }

  const isInside = (plot, { x, y }) =>
    x >= plot.left - 0.1 && x <= plot.right + 0.1 && y >= plot.top - 0.1 && y <= plot.bottom + 0.1;

  test('keeps all data finite and inside the plot', () => {
    assertForAnyGeometry(({ plot, points, readingsPath, trendPath, bandPath, gapPath }) => {
      const paths = readingsPath + trendPath + bandPath + gapPath;
      expect(paths).not.toMatch(/NaN|Infinity/);
      expect([...points, ...parsePoints(paths)].filter((point) => !isInside(plot, point))).toEqual([]);
    });
  });

  test('keeps the target line and its label inside the plot', () => {
    assertForAnyGeometry(({ plot, target, fontSize }) => {
      fc.pre(target !== null);
      const { x, y } = target.labelPosition;
      const labelEnd = { x: x + estimateTextWidth(target.label, fontSize), y: y - fontSize * 0.7 };
      expect([{ x, y: target.y }, { x, y }, labelEnd].filter((point) => !isInside(plot, point))).toEqual([]);
    });
  });

  test('has at least two distinct value labels that do not overlap', () => {
    assertForAnyGeometry(({ valueTicks, fontSize }) => {
      const spacings = valueTicks.slice(1).map(({ y }, index) => valueTicks[index].y - y);
      expect(valueTicks.length).toBeGreaterThanOrEqual(2);
      expect(new Set(valueTicks.map(({ label }) => label)).size).toBe(valueTicks.length);
      expect(Math.min(...spacings)).toBeGreaterThanOrEqual(fontSize);
    });
  });
});
