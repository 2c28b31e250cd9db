import { buildReadings, listCompoundedWeights, SERIES_END_DATE } from '../../../test/weightSeries';
import { estimateTrend } from '../trend';
import { selectWeightNotice } from './noticeRules';

/** Returns "rapidLoss", the direction of a drift, or null. */
function selectKind(readings, { cat = {}, ...overrides } = {}) {
  const notice = selectWeightNotice({
    cat: { birthDate: '2020-01-01', lifeStage: 'adult', goal: 'maintain', ...cat },
    readings,
    trend: estimateTrend(readings),
    goalEndDates: {},
    dismissal: null,
    today: SERIES_END_DATE,
    ...overrides,
  });
  return notice?.drift?.direction ?? notice?.kind ?? null;
}

const gain = buildReadings(listCompoundedWeights(4, 0.4, 27));
const loss = buildReadings(listCompoundedWeights(5, -0.4, 27));
const rapidLoss = buildReadings(listCompoundedWeights(5, -3, 8));

describe('the rapid-loss caution', () => {
  test('takes precedence over the drift', () => {
    expect(selectKind(rapidLoss)).toBe('rapidLoss');
  });

  test.each([[{ goal: 'lose' }], [{ lifeStage: 'kitten' }]])('also shows for %j', (cat) => {
    expect(selectKind(rapidLoss, { cat })).toBe('rapidLoss');
  });

  test('gives way to the drift notice a month after the latest weigh-in', () => {
    expect(selectKind(rapidLoss, { today: '2027-02-11' })).toBe('loss');
  });
});

describe('the drift notice', () => {
  test.each([
    ['gain', 'maintain', gain, 'gain'],
    ['gain', 'lose', gain, 'gain'],
    ['gain', 'gain', gain, null],
    ['loss', 'maintain', loss, 'loss'],
    ['loss', 'gain', loss, 'loss'],
    ['loss', 'lose', loss, null],
  ])('follows the goal: a %s with the goal %s', (_, goal, readings, expectedKind) => {
    expect(selectKind(readings, { cat: { goal } })).toBe(expectedKind);
  });

  test('ignores a cat in the kitten stage, whatever its age', () => {
    expect(selectKind(gain, { cat: { lifeStage: 'kitten' } })).toBeNull();
  });

  test('ignores the growth of a cat that turned one last month', () => {
    expect(selectKind(gain, { cat: { birthDate: '2025-12-10' } })).toBeNull();
  });

  test('reports what a young adult has gained since its first birthday', () => {
    expect(selectKind(gain, { cat: { birthDate: '2025-09-01' } })).toBe('gain');
  });

  test('ignores a diet that has ended with a change of goal', () => {
    expect(selectKind(loss, { goalEndDates: { lose: '2026-12-27' } })).toBeNull();
  });

  test('reports a loss that has continued since the end of a diet', () => {
    expect(selectKind(loss, { goalEndDates: { lose: '2026-09-01' } })).toBe('loss');
  });

  test.each([
    ['maintain', 'gain'],
    ['gain', 'maintain'],
  ])('keeps an unplanned loss when the goal changes from %s to %s', (previousGoal, goal) => {
    expect(selectKind(loss, { cat: { goal }, goalEndDates: { [previousGoal]: SERIES_END_DATE } })).toBe(
      'loss',
    );
  });

  test('ends when the history is stale', () => {
    expect(selectKind(gain, { today: '2027-03-12' })).toBeNull();
  });

  test.each([
    [0, '2027-01-10', null],
    [1.6, '2026-12-13', null],
    [2.4, '2026-11-29', 'gain'],
  ])('returns only after growing by 2 percent: %d percent since the dismissal', (_, date, expectedKind) => {
    expect(selectKind(gain, { dismissal: { direction: 'gain', date } })).toBe(expectedKind);
  });

  test('is not hidden by a dismissal in the other direction', () => {
    expect(selectKind(gain, { dismissal: { direction: 'loss', date: '2027-01-10' } })).toBe('gain');
  });

  test('is not hidden by the dismissal of an earlier drift at a higher weight', () => {
    const readings = [...buildReadings([5, 5, 5], 7, '2025-01-01'), ...gain];
    expect(selectKind(readings, { dismissal: { direction: 'gain', date: '2025-01-01' } })).toBe('gain');
  });
});
