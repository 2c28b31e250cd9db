import { test } from '../support/app';
import { attachBcsPhotos } from '../support/attachBcsPhotos';
import { captureScreen } from '../support/captureScreen';
import { grantPremium } from '../support/grantPremium';

test('Log BCS', async ({ app }) => {
  await app.seedCat({ weighIns: [{ daysAgo: 0, weightKg: 6.8 }] });
  await app.press('BCS', 'tab');
  await app.expectText('No body condition score yet');
  await captureScreen(app, 'bcs-empty', { isBrief: true });
  await app.press('Log BCS');
  await app.expectText('How to check');
  await captureScreen(app, 'log-bcs-empty');
  await app.press('Save');
  await captureScreen(app, 'log-bcs-error', { isBrief: true });
  await app.press('8 of 9, Obese', 'radio');
  await captureScreen(app, 'log-bcs-selected', { height: 1300 });
  await app.press('Save');
  await app.expectText('Ideal weight');
  await captureScreen(app, 'bcs-advice', { height: 1100 });
});

test('BCS history and photos', async ({ app }) => {
  await app.loadScenario('diet');
  await attachBcsPhotos(app, '2026-11-15');
  await app.press('BCS', 'tab');
  await app.expectText('Ideal weight');
  await captureScreen(app, 'bcs-photos-hidden', { isBrief: true });
  await grantPremium(app);
  await captureScreen(app, 'bcs', { height: 1200 });
  await app.press('Open photo of Dec 27, 2026, score 6');
  await app.expectText('6 of 9, Slightly overweight');
  await captureScreen(app, 'bcs-photo');
  await app.press('Older photo');
  await captureScreen(app, 'bcs-photo-missing', { isBrief: true });
  await app.press('Back');
  await app.press(/^6 of 9/);
  await app.page.evaluate(() => {
    tabbyweight.services.photoPicker.pickPhoto = async () => ({ status: 'denied' });
  });
  await app.press('Take photo');
  await captureScreen(app, 'edit-bcs-camera-denied', { height: 1450, isBrief: true });
});

test('BCS over 20 years', async ({ app }) => {
  const scores = Array.from({ length: 1000 }, (_, index) => ({
    daysAgo: index * 7,
    score: Math.round(4.8 - 2 * Math.cos(index / 90)),
  }));
  await app.seedCat({ birthDate: '2007-01-01', scores });
  await app.press('BCS', 'tab');
  await app.expectText('Speak to your vet');
  await captureScreen(app, 'bcs-twenty-years', { isBrief: true });
});

test('BCS of a read-only cat', async ({ app }) => {
  await app.seedCat();
  const cat = await app.seedCat({
    name: 'Biscuit',
    scores: [{ daysAgo: 3, score: 5, note: 'After brushing' }],
  });
  await app.setPreferences({ selectedCatId: cat.id });
  await app.press('BCS', 'tab');
  await app.expectText('After brushing');
  await captureScreen(app, 'bcs-read-only', { isBrief: true });
});
