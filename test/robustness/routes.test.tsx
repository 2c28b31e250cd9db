import { screen } from '@testing-library/react-native';

import { createDailySeed } from '../../dev/scenarios/scenarios';
import { createFakeServices } from '../fakes/services';
import { renderApp } from '../renderApp';
import { ROUTE_PATHS } from '../routes';

const ID_PARAMS = ['catId', 'entryId', 'mealId', 'foodId', 'copyOf', 'reportId', 'date', 'feature'];
const HISTORY_SCAN_PATTERN = /^SCAN (weightEntries|dailyTargets|bcsEntries|meals)\b/;

function expectUsableScreen() {
  expect(screen.queryByText(/Something went wrong|could not be loaded/)).toBeNull();
  expect(screen.getAllByRole('button', { name: /^(Close|Back|Settings|Add your cat)$/ })).not.toHaveLength(0);
}

describe.each(ROUTE_PATHS)('a link to %s', (path) => {
  test('opens a usable screen without a cat', async () => {
    await renderApp({ url: path, cats: [] });
    expectUsableScreen();
  });

  test('opens a usable screen with deleted ids', async () => {
    await renderApp({
      url: `${path}?${ID_PARAMS.map((name) => `${name}=deleted`).join('&')}`,
      isPremium: true,
    });
    expectUsableScreen();
  });

  test('scans no table that grows with the history', async () => {
    const services = createFakeServices();
    const statements = new Map();
    const recordStatements = async () =>
      (services.connection.onStatement = (sql, params) => statements.set(sql, params));
    await renderApp({
      url: path,
      services,
      cats: [createDailySeed('2027-01-10', 3)],
      prepare: recordStatements,
    });

    const queries = [...statements].filter(([sql]) => /^\s*(SELECT|WITH)/.test(sql));
    const plans = await Promise.all(
      queries.map(([sql, params]) => services.connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)),
    );
    expect(plans.flat().filter(({ detail }) => HISTORY_SCAN_PATTERN.test(detail))).toEqual([]);
  });
});
