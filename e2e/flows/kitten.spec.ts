import { expect, test } from '../support/app';

test('a kitten grows, is neutered and has its first birthday', async ({ app }) => {
  await app.press('Add your cat');
  await app.enterText('Name', 'Pixel');
  await app.press('Male', 'radio');
  await app.enterText('Months', '5');
  await app.press('Not neutered', 'radio');
  await app.enterText('Current weight in kg', '2');
  await app.press('Save');
  await app.expectText('Target 295 kcal');

  await app.setTime('2027-07-20T09:00:00');
  await app.press('Log weight');
  await app.enterText('Weight in kg', '4');
  await app.press('Save');
  await app.expectText('Target 495 kcal');
  expect(app.dialogMessages).toEqual([expect.stringContaining('Fast growth is normal')]);

  await app.press(/Target 495 kcal/);
  await app.press('Change the plan');
  await app.press('Neutered', 'radio');
  await app.pickValue('Neutered on (optional)', '2027-07-19');
  await app.press('Save');
  await app.expectText('Target 495 kcal');

  await app.setTime('2027-08-10T09:00:00');
  await app.expectText('A new life stage: Post-neuter');
  await app.expectText('Target 240 kcal');
  await app.expectNoAxeViolations();
});
