import { SCORES } from '../score';
import { getRibOpacity, getSpineOpacity, interpolateLandmarks } from './geometry';
import { TORSO } from './sideLandmarks';
import { createSideView } from './sideView';
import { createTopView } from './topView';

test.each([
  [1, [6, 28]],
  [3, [8, 24]],
  [5, [10, 20]],
  [7, [16, 18]],
  [9, [22, 16]],
])('interpolates a landmark at score %d', (score, expectedPoint) => {
  expect(interpolateLandmarks([[10, 20, -4, 8, 12, -4]], score)).toEqual([expectedPoint]);
});

test('lowers the belly line with every score', () => {
  const bellyDepths = SCORES.map((score) => {
    const abdomen = interpolateLandmarks(TORSO, score).filter(([x]) => x > 180 && x < 250);
    return Math.max(...abdomen.map(([, y]) => y));
  });
  const increments = bellyDepths.slice(1).map((depth, index) => depth - bellyDepths[index]);

  expect(Math.min(...increments)).toBeGreaterThan(6);
});

test('shows the ribs only at scores 1 and 2', () => {
  expect(SCORES.filter((score) => getRibOpacity(score) > 0)).toEqual([1, 2]);
});

test('shows the spine only at scores 1 to 3', () => {
  expect(SCORES.filter((score) => getSpineOpacity(score) > 0)).toEqual([1, 2, 3]);
});

describe.each([
  ['side', createSideView],
  ['top', createTopView],
])('%s view', (_name, createDrawing) => {
  const serializedDrawings = SCORES.map((score) => JSON.stringify(createDrawing(score)));

  test('differs for every score', () => {
    expect(new Set(serializedDrawings).size).toBe(9);
  });

  test('has only finite coordinates', () => {
    expect(serializedDrawings.join()).not.toMatch(/NaN|Infinity/);
  });
});
