import { screen } from '@testing-library/react-native';

import { chooseOption, enterText, pressControl, renderApp, selectRows } from '../../../test/renderApp';

function openEditor(params = '') {
  return renderApp({ url: `/cat-editor?catId=miso${params}`, cats: [{ id: 'miso' }] });
}

test('the suggested life stage and the target update while typing', async () => {
  await renderApp({ url: '/cat-editor', cats: [] });
  await enterText('Months', '5');
  await enterText('Current weight in kg', '2');
  expect(screen.getByText('Automatic: Kitten')).toBeOnTheScreen();
  expect(screen.getByText('295 kcal')).toBeOnTheScreen();
});

test('the unit can be chosen while adding the first cat', async () => {
  await renderApp({ url: '/cat-editor', cats: [] });
  await chooseOption('lb');
  expect(screen.getByLabelText('Current weight in lb')).toBeOnTheScreen();
});

test('Lose is not offered for a kitten, with the reason', async () => {
  await openEditor();
  await chooseOption('Kitten');
  expect(screen.queryByRole('radio', { name: 'Lose' })).toBeNull();
  expect(screen.getByText(/Kittens need energy to grow/)).toBeOnTheScreen();
});

test('an error clears when the field that caused it changes', async () => {
  await openEditor();
  await chooseOption('Lose');
  await enterText('Target weight (optional) in kg', '4.5');
  await pressControl('Save');
  expect(screen.getByText(/enter a target below/)).toBeOnTheScreen();
  await chooseOption('Gain');
  expect(screen.queryByText(/enter a target below/)).toBeNull();
});

describe('the footer after a failed Save', () => {
  async function saveWithoutChoices() {
    await renderApp({ url: '/cat-editor', cats: [] });
    await enterText('Name', 'Miso');
    await enterText('Years', '4');
    await enterText('Current weight in kg', '4');
    await pressControl('Save');
  }

  test('names the first invalid field', async () => {
    await saveWithoutChoices();
    expect(screen.getByText('Check “Sex” and the other marked fields.')).toBeOnTheScreen();
  });

  test('names the next field once the first is corrected', async () => {
    await saveWithoutChoices();
    await chooseOption('Female');
    expect(screen.getByText('Check “Neutered or spayed” above.')).toBeOnTheScreen();
  });
});

test('a changed current weight is logged as a new weigh-in', async () => {
  const app = await openEditor();
  await enterText('Current weight in kg', '4.2');
  await pressControl('Save');
  expect(await selectRows(app, 'SELECT weightKg FROM weightEntries')).toEqual([
    { weightKg: 4 },
    { weightKg: 4.2 },
  ]);
});

test('a suggested target fills in a weight-loss plan', async () => {
  await openEditor('&suggestedTargetKg=3.6');
  expect(screen.getByRole('radio', { name: 'Lose' })).toBeChecked();
  expect(screen.getByLabelText('Target weight (optional) in kg')).toHaveDisplayValue('3.6');
});

test('a photo is stored under a relative file name', async () => {
  const app = await openEditor();
  await pressControl('Choose photo');
  await pressControl('Save');
  const [{ photoFile }] = await selectRows(app, 'SELECT photoFile FROM cats');
  expect(app.files.list('photos')).toEqual([photoFile]);
});

test('a denied camera is explained', async () => {
  const app = await openEditor();
  app.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressControl('Take photo');
  expect(screen.getByText('The camera is off for Tabbyweight')).toBeOnTheScreen();
});

test('declining the deletion keeps the cat', async () => {
  const app = await openEditor();
  app.dialogs.confirm.mockResolvedValue(false);
  await pressControl('Delete Miso');
  expect(await selectRows(app, 'SELECT id FROM cats')).toHaveLength(1);
});

test('deleting the only cat returns to Welcome', async () => {
  await openEditor();
  await pressControl('Delete Miso');
  expect(screen.getByRole('button', { name: 'Add your cat' })).toBeOnTheScreen();
});
