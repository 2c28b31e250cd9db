import * as fc from 'fast-check';

import { downsamplePoints, findNearestIndex, sliceByDate } from './series';

const toPoints = (ys, spacing) => ys.map((y, index) => ({ x: index * spacing, y }));

describe('sliceByDate', () => {
  const items = ['01', '02', '03', '04', '05'].map((day) => ({ date: `2027-01-${day}` }));
  const window = { from: '2027-01-02', to: '2027-01-03' };

  test('includes both ends of the window', () => {
    expect(sliceByDate(items, window)).toEqual(items.slice(1, 3));
  });

  test('adds the neighbours that exist for a margin', () => {
    expect(sliceByDate(items, window, 2)).toEqual(items);
  });
});

describe('findNearestIndex', () => {
  test.each([
    [-50, 0],
    [4, 0],
    [6, 1],
    [20, 2],
    [99, 2],
  ])('maps x = %i to index %i', (x, expectedIndex) => {
    expect(findNearestIndex(toPoints([0, 0, 0], 10), x)).toBe(expectedIndex);
  });
});

describe('downsamplePoints', () => {
  const arbitraryYs = fc.array(fc.integer({ min: 0, max: 200 }), {
    minLength: 1,
    maxLength: 500,
    size: 'max',
  });

  test('leaves sparse points unchanged', () => {
    const points = toPoints([3, 1, 2], 10);
    expect(downsamplePoints(points, 3)).toEqual(points);
  });

  test('keeps the extremes and both ends', () => {
    const property = fc.property(arbitraryYs, (ys) => {
      const keptYs = downsamplePoints(toPoints(ys, 0.1), 3).map(({ y }) => y);
      const summarize = (values) => [values[0], values.at(-1), Math.min(...values), Math.max(...values)];
      expect(summarize(keptYs)).toEqual(summarize(ys));
    });
    fc.assert(property);
  });

  test('keeps at most four points a column', () => {
    const property = fc.property(arbitraryYs, (ys) => {
      expect(downsamplePoints(toPoints(ys, 0.01), 3).length).toBeLessThanOrEqual(8);
    });
    fc.assert(property);
  });
});
