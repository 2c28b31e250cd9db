import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/services';
import { failStatements, pressControl, renderApp, renderRoutes, resumeApp } from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a database from a newer version asks for an update', async () => {
  const services = createFakeServices();
  await services.connection.execAsync('PRAGMA user_version = 99');
  await renderRoutes(services);
  expect(screen.getByText('Please update Tabbyweight')).toBeOnTheScreen();
});

test('a failed migration can be retried', async () => {
  const services = createFakeServices();
  failStatements(services, /CREATE TABLE/);
  await renderRoutes(services);
  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();

  services.connection.onStatement = () => undefined;
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Add your cat' })).toBeOnTheScreen();
});

test('a render error can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeServices();
  const getUri = jest.spyOn(services.files, 'getUri').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await renderApp({ services, cats: [{ photoFile: 'miso.jpg' }] });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getUri.mockRestore();
  await pressControl('Try again');
  expect(screen.getByText('Target 240 kcal')).toBeOnTheScreen();
});

test('an unknown link leads back to Today', async () => {
  await renderApp({ url: '/no-such-page' });
  await pressControl('Go to Today');
  expect(screen.getByText('Target 240 kcal')).toBeOnTheScreen();
});

describe('after a time zone change', () => {
  async function changeTimeZoneAt(url) {
    const app = await renderApp({ url });
    app.getTimeZoneId.mockReturnValue('Asia/Tokyo');
    await resumeApp(app);
    return app;
  }

  test('a tab reloads the app', async () => {
    expect((await changeTimeZoneAt('/')).reloadApp).toHaveBeenCalledTimes(1);
  });

  test('an open form defers the reload until it closes', async () => {
    const app = await changeTimeZoneAt('/log-weight');
    expect(app.reloadApp).not.toHaveBeenCalled();
    await pressControl('Close');
    expect(app.reloadApp).toHaveBeenCalledTimes(1);
  });
});
