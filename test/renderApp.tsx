import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { seedCat } from '../dev/scenarios/seedCat';
import { useServices } from '../src/services/ServicesContext';
import { AppProviders } from '../src/shell/AppProviders';
import { openDataContext } from '../src/shell/openDataContext';
import { createFakeServices } from './fakes/services';
import { grantPremium } from './grantPremium';

const FLUSH_ROUND_COUNT = 4;

/** Runs pending queries and writes, and the renders and queries that follow from them. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/**
 * Renders the whole app at `url` over real SQLite, and resolves to its live services with the seeded `cats`.
 * `prepare` runs before the app starts. Pass the `services` of an earlier render to simulate a restart.
 */
export async function renderApp({
  url = '/',
  cats: seeds = [{}] as object[],
  isPremium = false,
  services = createFakeServices(),
  prepare = async (_context, _cats): Promise<unknown> => undefined,
} = {}) {
  const context = { ...services, ...(await openDataContext(services)) };
  const cats = [];
  for (const seed of seeds) cats.push(await seedCat(context, seed));
  if (isPremium) await grantPremium(context);
  await prepare(context, cats);

  const liveServices = await renderRoutes(services, url);
  return { ...context, ...liveServices, services, cats, cat: cats[0] };
}

/** Renders the app without opening its database first. */
export async function renderRoutes(services, url = '/') {
  const onServices = jest.fn();
  function ServicesProbe() {
    onServices(useServices());
    return null;
  }
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      <ServicesProbe />
      {children}
    </AppProviders>
  );
  renderRouter('./app', { initialUrl: url, wrapper });
  await flushUpdates();
  await flushUpdates();
  return onServices.mock.lastCall?.[0];
}

/** Presses the control with the accessible `name`. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function chooseOption(name) {
  await pressControl(name, 'radio');
}

export async function openTab(name) {
  await pressControl(name, 'tab');
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Sets the date or time field that has `label`. */
export async function pickValue(label, value) {
  fireEvent.press(screen.getByLabelText(`${label}: `, { exact: false }));
  await enterText(`${label} picker`, value);
}

/** Moves the clock to the local `time`, if given, and returns the app to the foreground. */
export async function resumeApp(app, time?) {
  if (time) app.clock.setTime(time);
  await act(async () => app.emitForeground());
  await flushUpdates();
}

export function selectRows(app, sql) {
  return app.connection.getAllAsync(sql, []);
}

/** Makes each statement that matches `pattern` fail. */
export function failStatements(app, pattern) {
  app.connection.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('SQLITE_FULL: database or disk is full');
  };
}
