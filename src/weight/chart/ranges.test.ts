import { buildReadings } from '../../../test/weightSeries';
import { chooseDefaultRange, getRangeWindow } from './ranges';

const readings = buildReadings([4, 4.1], 500);

describe('getRangeWindow', () => {
  test.each([
    ['1M', '2026-12-10'],
    ['3M', '2026-10-10'],
    ['6M', '2026-07-11'],
    ['1Y', '2026-01-09'],
    ['All', '2025-08-28'],
  ])('starts %s on %s', (range, from) => {
    expect(getRangeWindow(range, readings, '2027-01-10')).toEqual({ from, to: '2027-01-10' });
  });

  test('includes a reading dated after today', () => {
    expect(getRangeWindow('1M', readings, '2027-01-09').to).toBe('2027-01-10');
  });
});

describe('chooseDefaultRange', () => {
  test.each([
    [31, '1M'],
    [32, '3M'],
    [93, '6M'],
    [900, '6M'],
  ])('gives a history of %i days %s', (dayCount, expectedRange) => {
    expect(chooseDefaultRange(buildReadings([4, 4], dayCount), '2027-01-10')).toBe(expectedRange);
  });
});
