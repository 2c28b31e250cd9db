import { shiftDays } from '../../utils/localDate';
import { buildScoreChartGeometry } from './geometry';

const TODAY = '2027-01-10';

function buildGeometry(scores: [daysAgo: number, score: number][]) {
  const entries = scores.map(([daysAgo, score]) => ({ date: shiftDays(TODAY, -daysAgo), score }));
  return buildScoreChartGeometry({ entries: entries as never, today: TODAY, width: 358, fontScale: 1 });
}

test('labels 1 to 9 whatever the scores are', () => {
  const { valueTicks } = buildGeometry([[0, 7]]);

  expect(valueTicks.map(({ label }) => label).join('')).toBe('123456789');
});

test('contains only score 5 in the ideal band', () => {
  const { valueTicks, idealBand } = buildGeometry([[0, 7]]);
  const ticksInBand = valueTicks.filter(({ y }) => y > idealBand.y && y < idealBand.y + idealBand.height);

  expect(ticksInBand.map(({ label }) => label)).toEqual(['5']);
});

test('plots a score at the height of its label', () => {
  const { valueTicks, points } = buildGeometry([[0, 7]]);

  expect(points[0].y).toBe(valueTicks.find(({ label }) => label === '7').y);
});

test('spaces scores in proportion to time', () => {
  const [first, second, third] = buildGeometry([
    [0, 5],
    [30, 6],
    [120, 7],
  ]).points;

  expect((second.x - first.x) / (third.x - second.x)).toBeCloseTo(3);
});

test('plots the newest entry of a date', () => {
  const { points } = buildGeometry([
    [3, 6],
    [3, 8],
  ]);

  expect(points.map(({ entry }) => entry.score)).toEqual([6]);
});

test('keeps an entry dated after today inside the plot', () => {
  const { points, plot } = buildGeometry([[-1, 6]]);

  expect(points[0].x).toBeLessThan(plot.right);
});

test('draws 1,000 scores as a line without dots', () => {
  const { dotsPath, linePath } = buildGeometry(
    Array.from({ length: 1000 }, (_, index) => [index * 7, 4 + (index % 3)]),
  );

  expect(dotsPath).toBe('');
  expect(linePath.split('L').length).toBeLessThan(500);
});
