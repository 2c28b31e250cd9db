import { expect, test } from '../support/app';

test('a new owner adds a cat, logs an earlier weigh-in, and finds both after a reload', async ({
  app,
  page,
}) => {
  await app.press('Add your cat');
  await app.enterText('Name', 'Miso');
  await app.press('Female', 'radio');
  await app.enterText('Years', '4');
  await app.press('Neutered', 'radio');
  await app.enterText('Current weight in kg', '4.0');
  await app.press('Save');
  await app.expectText('Target 240 kcal');

  await app.press('Log weight');
  await app.enterText('Weight in kg', '4,1');
  await app.pickValue('Date', '2026-12-11');
  await app.press('Save');
  await app.expectText('Down 100 g since Dec 11, 2026');

  await app.open();
  await app.expectText('Target 240 kcal');
  await app.press('Weight', 'tab');
  await page.getByRole('radio').filter({ hasText: '1M' }).click();
  await app.expectText('4.1 kg');
  await expect(page.getByText('Log another weigh-in to see a trend')).toHaveCount(0);
});
