import { test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Welcome and the cat editor', async ({ app }) => {
  await app.expectText('Tabbyweight');
  await captureScreen(app, 'welcome');
  await app.press('Add your cat');
  await captureScreen(app, 'cat-editor-empty');
  await app.press('Save');
  await captureScreen(app, 'cat-editor-errors', { height: 1600, isBrief: true });
  await app.enterText('Name', 'Miso');
  await app.press('Female', 'radio');
  await app.enterText('Years', '4');
  await app.press('Neutered', 'radio');
  await app.enterText('Current weight in kg', '4');
  await app.press('Lose', 'radio');
  await app.enterText('Target weight (optional) in kg', '3.5');
  await captureScreen(app, 'cat-editor-filled', { height: 1600 });
  await app.press('Save');
  await app.expectText('Target 145 kcal');
  await app.navigate('/calorie-target');
  await captureScreen(app, 'calorie-target');
});

test('a reached target with a figure from the vet', async ({ app }) => {
  await app.seedCat({ goal: 'lose', targetWeightKg: 4, kcalOverride: 180 });
  await captureScreen(app, 'target-reached-vet-figure', { height: 1100, isBrief: true });
  await app.press('Switch to Maintain');
  await captureScreen(app, 'maintain-vet-figure', { isBrief: true });
});

test('Log weight', async ({ app }) => {
  await app.loadScenario('diet');
  await app.press('Log weight');
  await captureScreen(app, 'log-weight-empty', { isBrief: true });
  await app.enterText('Weight in kg', '5.76');
  await captureScreen(app, 'log-weight');
  await app.press('Holding the cat', 'radio');
  await app.enterText('You with Miso in kg', '75.8');
  await app.enterText('You alone in kg', '70');
  await captureScreen(app, 'log-weight-holding');
  await app.press('Close');
  await app.setPreferences({ weightUnit: 'lb' });
  await app.press('Log weight');
  await app.enterText('Weight in lb', '99');
  await app.press('Save');
  await captureScreen(app, 'log-weight-pounds-error');
});
