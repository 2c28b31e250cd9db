import { splitTrendSegments } from './trendSegments';

const createPoint = (date, trendKg) => ({ date, trendKg, lowerKg: trendKg - 1, upperKg: trendKg + 1 });
const listDates = (segments) => segments.map((segment) => segment.map(({ date }) => date));

describe('splitTrendSegments', () => {
  const points = [createPoint('2027-01-01', 4), createPoint('2027-01-11', 5), createPoint('2027-01-21', 7)];

  test('interpolates a point on each edge that the history crosses', () => {
    expect(splitTrendSegments(points, { from: '2027-01-06', to: '2027-01-16' })).toEqual([
      [createPoint('2027-01-06', 4.5), points[1], createPoint('2027-01-16', 6)],
    ]);
  });

  test('adds no point where a reading lies on the edge', () => {
    expect(splitTrendSegments(points, { from: '2027-01-11', to: '2027-01-30' })).toEqual([points.slice(1)]);
  });

  test.each([
    ['2027-03-02', 1],
    ['2027-03-03', 2],
  ])('splits only after more than 60 days (%s)', (date, segmentCount) => {
    const segments = splitTrendSegments([points[0], createPoint(date, 5)], { from: '2027-01-01', to: date });
    expect(segments).toHaveLength(segmentCount);
  });

  test('keeps a gap that crosses the edge as a gap', () => {
    const segments = splitTrendSegments([createPoint('2026-01-01', 4), ...points], {
      from: '2026-12-25',
      to: '2027-01-11',
    });
    expect(listDates(segments)).toEqual([['2026-12-25'], ['2027-01-01', '2027-01-11']]);
  });
});
