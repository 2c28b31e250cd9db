import { fireEvent, within } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { buildFood, insertMealOfFood } from '../../test/foodFixtures';
import {
  chooseOption,
  enterText,
  failStatements,
  flushUpdates,
  pressControl,
  renderApp,
  selectRows,
} from '../../test/renderApp';
import { storeFood } from './foodCommands';
import { createFoodLookup } from './foodLookup';

const CATALOG_FOOD_ID = 'fancy-feast-grilled-chicken-in-gravy-wet';
const CATALOG_BARCODE = '0050000040803';

function selectOwnerFoods(app) {
  return selectRows(app, "SELECT * FROM foods WHERE source <> 'builtin'");
}

function renderWithFood(url, { hasMeal = false } = {}) {
  return renderApp({
    url,
    async prepare(context) {
      await storeFood(context, buildFood({ id: 'kibble', name: 'House kibble' }));
      if (hasMeal) await insertMealOfFood(context.database, 'kibble');
    },
  });
}

async function fillForm(energy = '360') {
  await enterText('Name', 'Chicken bites');
  await enterText('Energy in kcal/100 g', energy);
}

describe('a new food', () => {
  test('is saved from a figure per can', async () => {
    const app = await renderApp({ url: '/food-editor' });

    await enterText('Name', 'Chicken pâté');
    await chooseOption('Wet');
    await chooseOption('kcal per can');
    await enterText('Energy in kcal/can', '78');
    await enterText('Weight of one can in g', '85');
    expect(screen.getByText('91.8 kcal/100 g · 78 kcal/can')).toBeOnTheScreen();
    await pressControl('Save');

    expect(await selectOwnerFoods(app)).toMatchObject([
      { source: 'custom', type: 'wet', kcalPer100g: 91.8, servingGrams: 85, servingUnit: 'can' },
    ]);
  });

  test('shows its density in a live region', async () => {
    await renderApp({ url: '/food-editor' });

    await fillForm();

    const [liveRegion] = screen.UNSAFE_getAllByProps({ accessible: true, 'aria-live': 'polite' });
    expect(within(liveRegion).getByText('360 kcal/100 g')).toBeOnTheScreen();
  });

  test('continues to the amount step while a meal is being logged', async () => {
    const app = await renderApp({ url: '/food-editor?catId=cat&date=2027-01-09&name=Tuna' });

    await enterText('Energy in kcal/100 g', '360');
    await pressControl('Save');

    const [food] = await selectOwnerFoods(app);
    expect(food.name).toBe('Tuna');
    expect(screen).toHavePathnameWithParams(`/meal-amount?foodId=${food.id}&catId=cat&date=2027-01-09`);
  });

  test('shows errors at the fields and keeps the text', async () => {
    await renderApp({ url: '/food-editor' });

    await fillForm('3,6,0');
    await enterText('Barcode (optional)', '036000291453');
    await pressControl('Save');

    expect(screen.getByText('Enter a number from 1 to 700 kcal/100 g.')).toBeOnTheScreen();
    expect(screen.getByText(/One of these digits looks wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Energy in kcal/100 g')).toHaveDisplayValue('3,6,0');
    expect(screen.getByLabelText('Barcode (optional)')).toHaveDisplayValue('036000291453');
  });

  test('clears the energy error when another unit makes the figure valid', async () => {
    await renderApp({ url: '/food-editor' });
    await fillForm('3600');
    await pressControl('Save');

    await chooseOption('kcal per kg');

    expect(screen.queryByText(/Enter a number/)).toBeNull();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with an implausible density and confirmation %s stores %i foods',
    async (isConfirmed, expectedCount) => {
      const app = await renderApp({ url: '/food-editor' });
      app.dialogs.confirm.mockResolvedValue(isConfirmed);

      await fillForm('400');
      await chooseOption('Wet');
      await pressControl('Save');

      expect(app.dialogs.confirm.mock.calls).toMatchObject([[{ title: 'That is high for wet food' }]]);
      expect(await selectOwnerFoods(app)).toHaveLength(expectedCount);
    },
  );

  test('stays in the form when the save fails', async () => {
    const app = await renderApp({ url: '/food-editor' });
    failStatements(app, /INSERT INTO foods/);

    await fillForm();
    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chicken bites');
  });
});

describe('a corrected copy', () => {
  async function saveCorrection() {
    const app = await renderApp({ url: `/food-editor?copyOf=${CATALOG_FOOD_ID}` });
    await enterText('Energy in kcal/100 g', '90');
    await pressControl('Save');
    return app;
  }

  test('takes over the barcode with the other fields copied', async () => {
    const app = await saveCorrection();

    expect(await createFoodLookup(app.database).byBarcode(CATALOG_BARCODE)).toMatchObject({
      source: 'custom',
      brand: 'Fancy Feast',
      kcalPer100g: 90,
      servingGrams: 85,
    });
  });

  test('leaves the catalog food unchanged', async () => {
    const app = await saveCorrection();

    const rows = await selectRows(app, `SELECT kcalPer100g FROM foods WHERE id = '${CATALOG_FOOD_ID}'`);
    expect(rows).toEqual([{ kcalPer100g: 83.6 }]);
  });

  test("of the owner's food updates that food", async () => {
    const app = await renderWithFood('/food-editor?copyOf=kibble');

    await enterText('Energy in kcal/100 g', '400');
    await pressControl('Save');

    expect(await selectOwnerFoods(app)).toMatchObject([{ id: 'kibble', kcalPer100g: 400 }]);
  });
});

describe('My foods', () => {
  test('lists a food after it is added', async () => {
    await renderApp({ url: '/my-foods' });
    expect(screen.getByText('No foods of your own yet')).toBeOnTheScreen();

    await pressControl('Add custom food');
    await fillForm();
    await pressControl('Save');

    expect(screen.getByText('Chicken bites')).toBeOnTheScreen();
  });

  test('edits a food without changing its logged meal', async () => {
    const app = await renderWithFood('/my-foods', { hasMeal: true });

    await pressControl(/^House kibble/);
    await enterText('Energy in kcal/100 g', '400');
    await pressControl('Save');

    expect(screen.getByText('Dry · 400 kcal/100 g')).toBeOnTheScreen();
    expect(await selectRows(app, 'SELECT kcal FROM meals')).toEqual([{ kcal: 180 }]);
  });

  test('hides a deleted food that a meal references', async () => {
    const app = await renderWithFood('/my-foods', { hasMeal: true });

    await pressControl(/^House kibble/);
    await pressControl('Delete food');

    expect(screen.getByText('No foods of your own yet')).toBeOnTheScreen();
    expect(await selectOwnerFoods(app)).toMatchObject([{ hidden: 1 }]);
  });

  test.each([true, false])('undoes a deletion when hasMeal is %s', async (hasMeal) => {
    await renderWithFood('/my-foods', { hasMeal });
    fireEvent(screen.getByRole('button', { name: /^House kibble/ }), 'accessibilityAction');
    await flushUpdates();

    await pressControl('Undo');

    expect(screen.getByText('House kibble')).toBeOnTheScreen();
  });

  test('logs a food for the given cat and date', async () => {
    await renderWithFood('/my-foods?catId=cat&date=2027-01-09');

    await pressControl('Log House kibble');

    expect(screen).toHavePathnameWithParams('/meal-amount?foodId=kibble&catId=cat&date=2027-01-09');
  });
});

test('reports a link to a food that does not exist', async () => {
  await renderApp({ url: '/food-editor?foodId=missing', cats: [] });

  expect(screen.getByText('This food is not here')).toBeOnTheScreen();
});
