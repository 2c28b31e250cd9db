import { createFakeServices } from '../fakes/services';
import { enterText, pressControl, renderApp } from '../renderApp';

test('check 10: a meal at 08:00 suppresses the 18:00 feeding reminder of that day', async () => {
  const services = createFakeServices();
  services.clock.setTime('2027-01-10T08:00');
  const { notifications } = await renderApp({ services });
  await pressControl('Turn on reminders');
  const [nextReminder] = await notifications.listPending();
  expect(nextReminder.timestamp).toBe(Date.parse('2027-01-10T18:00'));

  await pressControl('Log meal');
  await pressControl('Add custom food');
  await enterText('Name', 'House kibble');
  await enterText('Energy in kcal/100 g', '360');
  await pressControl('Save');
  await enterText('Amount in g', '50');
  await pressControl('Save');

  expect(notifications.deliverUntil('2027-01-10T23:59')).toEqual([]);
  expect(notifications.deliverUntil('2027-01-11T18:00')).toMatchObject([{ kind: 'feeding' }]);
});
