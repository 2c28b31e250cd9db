import { expect, test, type App } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { grantPremium } from '../support/grantPremium';

async function addFood(app: App, name: string, brand: string, type: string, kcalPer100g: string) {
  await app.press('Add custom food');
  await app.enterText('Name', name);
  await app.enterText('Brand (optional)', brand);
  await app.press(type, 'radio');
  await app.enterText('Energy in kcal/100 g', kcalPer100g);
  await app.press('Save');
}

async function openScanner(app: App) {
  await app.seedCat();
  await grantPremium(app);
  await app.navigate('/scanner');
}

test('Custom food editor', async ({ app }) => {
  await app.seedCat();
  await app.navigate('/food-editor');
  await captureScreen(app, 'food-editor-empty', { isBrief: true });
  await app.press('Wet', 'radio');
  await app.press('kcal per can', 'radio');
  await app.enterText('Barcode (optional)', '036000291453');
  await app.press('Save');
  await captureScreen(app, 'food-editor-errors', { height: 1060, isBrief: true });
  await app.enterText('Name', 'Chicken pâté');
  await app.enterText('Energy in kcal/can', '78');
  await app.enterText('Weight of one can in g', '85');
  await app.enterText('Barcode (optional)', '036000291452');
  await captureScreen(app, 'food-editor-filled', { height: 1000 });
  await app.press('Close');
  await app.navigate('/food-editor?copyOf=fancy-feast-grilled-chicken-in-gravy-wet');
  await captureScreen(app, 'food-editor-copy', { isBrief: true });
});

test('My foods', async ({ app }) => {
  const cat = await app.seedCat();
  await app.navigate(`/my-foods?catId=${cat.id}`);
  await app.expectText('No foods of your own yet');
  await captureScreen(app, 'my-foods-empty', { isBrief: true });
  await addFood(app, 'Boiled chicken breast', '', 'Treat', '165');
  await addFood(app, 'Farm shop rabbit and pumpkin terrine for sensitive stomachs', 'Hill Farm', 'Wet', '96');
  await addFood(app, 'House kibble', '', 'Dry', '360');
  await captureScreen(app, 'my-foods');
  await app.press(/^House kibble/);
  await captureScreen(app, 'food-editor-edit', { height: 1060, isBrief: true });
  await app.press('Delete food');
  await expect(app.page.getByRole('heading', { name: 'Edit food' })).toBeHidden();
  await captureScreen(app, 'my-foods-deleted', { isBrief: true });
});

test('Scanner', async ({ app }) => {
  await openScanner(app);
  await captureScreen(app, 'scanner-permission');
  await app.press('Use the camera');
  await captureScreen(app, 'scanner');
  await app.press('Torch', 'switch');
  await app.enterText('Or type the barcode', '036000291453');
  await app.press('Look up');
  await captureScreen(app, 'scanner-torch-and-error', { isBrief: true });
  await app.enterText('Or type the barcode', '036000291452');
  await app.press('Look up');
  await captureScreen(app, 'scanner-miss', { isBrief: true });
  await app.press('Close');
  await app.press('Fail');
  await captureScreen(app, 'scanner-no-camera', { isBrief: true });
});

test('Scanner with camera permission denied', async ({ app }) => {
  await app.page.evaluate(() => {
    tabbyweight.services.barcodeCamera.getPermission = async () => 'denied';
  });
  await openScanner(app);
  await captureScreen(app, 'scanner-denied');
});
