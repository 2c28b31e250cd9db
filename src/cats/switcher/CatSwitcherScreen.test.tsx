import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  failStatements,
  openTab,
  pressControl,
  renderApp,
  selectRows,
} from '../../../test/renderApp';

const BISCUIT = { name: 'Biscuit', kcalOverride: 300, weighIns: [{ daysAgo: 3, weightKg: 6 }] };

function renderSwitcher(options = {}) {
  return renderApp({ url: '/cats', cats: [{}, BISCUIT], isPremium: true, ...options });
}

async function runCatAction(actionLabel, name) {
  await pressControl(`Options for ${name}`);
  await pressControl(`${actionLabel} ${name}`);
}

function expectHeaderName(name) {
  expect(screen.getByRole('button', { name: `${name}, switch or edit cats` })).toBeOnTheScreen();
}

test('each cat is listed with its weight and calories', async () => {
  await renderSwitcher();
  expect(screen.getByRole('radio', { name: 'Miso, 4.0 kg · 0 of 240 kcal today' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Biscuit, 6.0 kg · 0 of 300 kcal today' })).not.toBeChecked();
});

test('choosing a cat replaces the name and the data together', async () => {
  await renderSwitcher();

  await chooseOption(/^Biscuit/);

  expectHeaderName('Biscuit');
  expect(screen.getByText('Target 300 kcal')).toBeOnTheScreen();
  expect(screen.queryByText('Target 240 kcal')).toBeNull();
});

test('choosing a cat returns to the tab that was open', async () => {
  await renderSwitcher({ url: '/' });
  await openTab('Weight');
  await pressControl('Miso, switch or edit cats');

  await chooseOption(/^Biscuit/);

  expect(screen).toHavePathname('/weight');
});

test('the selection survives a restart', async () => {
  const { services } = await renderSwitcher();
  await chooseOption(/^Biscuit/);
  screen.unmount();

  await renderApp({ services, cats: [] });

  expectHeaderName('Biscuit');
});

test('Edit opens the editor of that cat', async () => {
  await renderSwitcher();
  await runCatAction('Edit', 'Biscuit');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit');
});

test('archiving the selected cat selects the next one', async () => {
  await renderSwitcher();
  await runCatAction('Archive', 'Miso');
  expect(screen.getByRole('radio', { name: /^Biscuit/ })).toBeChecked();
});

test.each(['Archive', 'Delete'])('declining the confirmation of %s changes nothing', async (actionLabel) => {
  const app = await renderSwitcher();
  app.dialogs.confirm.mockResolvedValue(false);

  await runCatAction(actionLabel, 'Biscuit');

  expect(await selectRows(app, 'SELECT name FROM cats WHERE NOT archived')).toHaveLength(2);
});

test('a failed archiving is reported', async () => {
  failStatements(await renderSwitcher(), /UPDATE cats/);
  await runCatAction('Archive', 'Biscuit');
  expect(screen.getByText('Biscuit could not be archived. Please try again.')).toBeOnTheScreen();
});

test('a read-only cat shows its profile without Edit', async () => {
  await renderSwitcher({ isPremium: false });

  await pressControl('Options for Biscuit');

  expect(screen.getByText('Female, neutered')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit Biscuit' })).toBeNull();
});

test.each([
  ['a read-only', BISCUIT],
  ['an archived', { ...BISCUIT, archived: true }],
])('%s cat can be deleted', async (_state, seed) => {
  const app = await renderSwitcher({ cats: [{}, seed], isPremium: false });
  await runCatAction('Delete', 'Biscuit');
  expect(await selectRows(app, 'SELECT name FROM cats')).toEqual([{ name: 'Miso' }]);
});

test('with every cat archived, Welcome leads to unarchiving one', async () => {
  await renderApp({ cats: [{ archived: true }] });
  await pressControl('Archived cats');
  expect(screen.getByText('Every cat is archived')).toBeOnTheScreen();

  await pressControl('Unarchive Miso');
  await pressControl('Close');

  expectHeaderName('Miso');
});

test('a link without any cat shows the empty state', async () => {
  await renderSwitcher({ cats: [] });
  expect(screen.getByText('No cats yet')).toBeOnTheScreen();
});
