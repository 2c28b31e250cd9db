import { expect, test, type App } from '../support/app';
import { lapsePurchase } from '../support/store';

async function fillAndSaveCat(app: App, name: string, weightKg: string) {
  await app.enterText('Name', name);
  await app.press('Female', 'radio');
  await app.enterText('Years', '4');
  await app.press('Neutered', 'radio');
  await app.enterText('Current weight in kg', weightKg);
  await app.press('Save');
}

function openSwitcher(app: App) {
  return app.press(/, switch or edit cats$/);
}

async function switchToCat(app: App, name: string) {
  await openSwitcher(app);
  await app.press(new RegExp(`^${name}, `), 'radio');
  await expect(app.page.getByRole('button', { name: `${name}, switch or edit cats` })).toBeVisible();
}

test('three cats through a lapse and a renewal', async ({ app }) => {
  const logWeightButton = app.page.getByRole('button', { name: 'Log weight', exact: true });

  await test.step('the first cat is free', async () => {
    await app.press('Add your cat');
    await fillAndSaveCat(app, 'Miso', '4');
    await app.expectText('Target 240 kcal');
  });

  await test.step('the second cat continues after a purchase', async () => {
    await openSwitcher(app);
    await app.press('Add cat');
    await app.expectText('A second cat needs Premium.');
    await app.press(/^Monthly, /, 'radio');
    await app.press('Continue');
    await fillAndSaveCat(app, 'Biscuit', '6');
    await app.expectText('Target 320 kcal');
  });

  await test.step('the third cat needs no purchase, and stays selected after a restart', async () => {
    await openSwitcher(app);
    await app.press('Add cat');
    await fillAndSaveCat(app, 'Pixel', '3');
    await app.expectText('Target 190 kcal');
    await app.open();
    // `open` resets the clock, which would date the later weigh-in before Biscuit's first one.
    await app.setTime('2027-01-10T16:00:00');
    await app.expectText('Target 190 kcal');
  });

  await test.step('a lapse leaves only the oldest cat editable', async () => {
    await lapsePurchase(app);
    await app.expectText('Pixel is read-only without Premium.');
    await expect(logWeightButton).toBeHidden();
    await switchToCat(app, 'Miso');
    await expect(logWeightButton).toBeVisible();
    await switchToCat(app, 'Biscuit');
    await app.expectText('Biscuit is read-only without Premium.');
    await app.expectText('Target 320 kcal');
  });

  await test.step('a renewal brings every cat back', async () => {
    await app.press(/Renew Premium$/);
    await app.press('Continue');
    await logWeightButton.click();
    await app.enterText('Weight in kg', '5.8');
    await app.press('Save');
    await app.expectText('Target 315 kcal');
    await openSwitcher(app);
    await expect(app.page.getByRole('radio')).toHaveText([/Miso4\.0 kg/, /Biscuit5\.8 kg/, /Pixel3\.0 kg/]);
  });
});

test('the dev menu simulates a reinstall that Restore purchase recovers from', async ({ app }) => {
  await app.page.getByTestId('dev-menu-button').dispatchEvent('click');
  await app.press('Grant premium');
  await app.expectText('Fake store: premium');
  await app.press(/^Simulate a reinstall/);
  await app.expectText('Fake store: free');

  await app.open('/settings');
  await app.expectText('Free version');
  await app.press('Restore purchase');

  await app.expectText('Premium is active');
});
