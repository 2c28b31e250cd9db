import { expect, test } from '../support/app';
import { grantPremium } from '../support/grantPremium';

test('a scanned food is corrected and logged with the corrected energy', async ({ app }) => {
  await app.seedCat();
  await grantPremium(app);
  await app.press('Log meal');
  await app.press('Scan');
  await app.press('Use the camera');
  await app.press('Known');
  await app.press('My label differs');

  await app.press('kcal per can', 'radio');
  await app.enterText('Energy in kcal/can', '78');
  await app.press('Save');
  await app.expectText('Fancy Feast · Wet · 91.8 kcal/100 g');
  await app.enterText('Amount in g', '85');
  await app.press('Save');

  await expect(app.page.getByRole('button', { name: /^Grilled Chicken in Gravy.*78 kcal/ })).toBeVisible();
});
