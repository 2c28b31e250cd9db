import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { CANNED_FOOD, KIBBLE, seedMeals, TREAT } from '../../test/mealFixtures';
import {
  chooseOption,
  enterText,
  failStatements,
  flushUpdates,
  pickValue,
  pressControl,
  renderApp,
  resumeApp,
  selectRows,
} from '../../test/renderApp';
import { storeFood } from '../foods/foodCommands';

const AMOUNT_LABEL = 'Amount in g';
const SEARCH_LABEL = 'Search foods';

function renderWithMeals(url, meals = [], options = {}) {
  return renderApp({ url, prepare: (context, [cat]) => seedMeals(context, cat, meals), ...options });
}

function renderAmountStep(food, meals = []) {
  return renderWithMeals(`/meal-amount?foodId=${encodeURIComponent(food.id)}`, meals);
}

function selectMeals(app) {
  return selectRows(app, 'SELECT * FROM meals ORDER BY rowid');
}

describe('Log meal', () => {
  test('repeats a meal in three taps from Today', async () => {
    const app = await renderWithMeals('/', [{ grams: 25, date: '2027-01-09' }]);

    await pressControl('Log meal');
    await pressControl(/House kibble/);
    await pressControl('Save');

    expect(screen).toHavePathname('/');
    expect(screen.getByLabelText('100 of 240 kcal eaten')).toBeOnTheScreen();
    expect((await selectMeals(app))[1]).toMatchObject({ grams: 25, date: '2027-01-10', time: '15:00' });
  });

  test('logs to the earlier day that Today shows, and returns to it', async () => {
    await renderWithMeals('/', [{ grams: 25 }]);

    await pressControl('Previous day');
    await pressControl('Log meal for Jan 9');
    await pressControl(/House kibble/);
    await pressControl('Save');

    expect(screen.getByLabelText('Day: Yesterday, Jan 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('100 of 240 kcal eaten')).toBeOnTheScreen();
  });

  test('logs to the new day if midnight passes while a food is being chosen', async () => {
    const app = await renderWithMeals('/', [{}]);

    await pressControl('Log meal');
    await resumeApp(app, '2027-01-11T00:01:00');
    await pressControl(/House kibble/);
    await pressControl('Save');

    expect((await selectMeals(app))[1]).toMatchObject({ date: '2027-01-11', time: '00:01' });
  });

  test('shows the brand and type of a recent food', async () => {
    await renderWithMeals('/log-meal', [{ food: { id: 'fancy-feast-grilled-chicken-in-gravy-wet' } }]);
    expect(screen.getByText('Fancy Feast · Wet')).toBeOnTheScreen();
  });

  test('offers typical foods as estimates before the first meal', async () => {
    await renderWithMeals('/log-meal');
    expect(screen.getByRole('button', { name: /Typical dry food/ })).toHaveTextContent(/estimate/);
  });

  test.each([
    [false, '/paywall'],
    [true, '/scanner'],
  ])('opens from Scan, when isPremium is %s, %s', async (isPremium, pathname) => {
    await renderWithMeals('/log-meal', [], { isPremium });
    await pressControl('Scan');
    expect(screen).toHavePathname(pathname);
  });
});

describe('search', () => {
  test('covers custom foods and the catalog', async () => {
    await renderWithMeals('/log-meal');
    await enterText(SEARCH_LABEL, 'stew');
    expect(screen.getByText('House stew')).toBeOnTheScreen();
    await enterText(SEARCH_LABEL, 'hills');
    expect(screen.getAllByText(/^Hill['’]s/).length).toBeGreaterThan(0);
  });

  test('hides the results of the previous keystroke at once', async () => {
    await renderWithMeals('/log-meal');
    await enterText(SEARCH_LABEL, 'house');

    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'house stew');

    expect(screen.queryByText('House kibble')).toBeNull();
    await flushUpdates();
  });

  test('ignores a slow result that arrives after the next keystroke', async () => {
    const app = await renderWithMeals('/log-meal');
    const pendingReads = [];
    const { getAllAsync } = app.connection;
    app.connection.getAllAsync = (sql, params) =>
      new Promise((resolve) => pendingReads.push(() => resolve(getAllAsync(sql, params))));
    await enterText(SEARCH_LABEL, 'house');
    await enterText(SEARCH_LABEL, 'house stew');

    await act(async () => pendingReads.shift()());
    expect(screen.queryByText('House kibble')).toBeNull();
    await act(async () => pendingReads.shift()());
    expect(screen.getByText('House stew')).toBeOnTheScreen();
  });

  test('offers a custom food with the typed name when nothing matches', async () => {
    await renderWithMeals('/log-meal');
    await enterText(SEARCH_LABEL, 'Grandma’s 100% mix');
    await pressControl('Add custom food');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grandma’s 100% mix');
  });
});

describe('the amount step', () => {
  test('previews the calories and the balance', async () => {
    await renderAmountStep(KIBBLE, [{ grams: 30 }]);
    await enterText(AMOUNT_LABEL, '12,5');
    expect(screen.getByText('50 kcal')).toBeOnTheScreen();
    expect(screen.getByText('70 kcal remaining after this')).toBeOnTheScreen();
  });

  test('fills in a fraction of the serving', async () => {
    await renderAmountStep(CANNED_FOOD);
    await chooseOption('Half can, 42.5 g');
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('42.5');
  });

  test('fills in the grams that complete the target', async () => {
    await renderAmountStep(CANNED_FOOD, [{ grams: 45 }]);
    await pressControl('Use 60 g');
    expect(screen.getByText('0 kcal remaining after this')).toBeOnTheScreen();
  });

  test('does not offer to complete the target with treats', async () => {
    await renderAmountStep(TREAT);
    expect(screen.getByText(/60 g would fill the rest of today’s target, but treats/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use 60 g' })).toBeNull();
  });

  test('shows the range at the field and keeps the text', async () => {
    await renderAmountStep(KIBBLE);
    await enterText(AMOUNT_LABEL, '5000');
    await pressControl('Save');
    expect(screen.getByText('Enter an amount from 1 to 1000 g.')).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('5000');
  });

  test('keeps the amount after a failed save', async () => {
    const app = await renderAmountStep(KIBBLE);
    failStatements(app, /INSERT INTO meals/);
    await enterText(AMOUNT_LABEL, '20');
    await pressControl('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('20');
  });

  test('saves once on a double tap', async () => {
    const app = await renderAmountStep(KIBBLE);
    await enterText(AMOUNT_LABEL, '20');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');
    expect(await selectMeals(app)).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  test('logs a corrected copy of a built-in food', async () => {
    const app = await renderAmountStep({ id: 'typical-dry' });
    await pressControl('My label differs');
    await enterText('Energy in kcal/100 g', '300');
    await pressControl('Save');
    await enterText(AMOUNT_LABEL, '10');
    await pressControl('Save');
    expect(await selectMeals(app)).toMatchObject([{ kcal: 30 }]);
  });

  test.each([
    ['/meal-amount', 'This food is not here'],
    ['/meal-amount?mealId=deleted', 'This meal is not here'],
    ['/log-meal?catId=deleted', 'This cat is not here'],
  ])('explains the stale link %s', async (url, message) => {
    await renderApp({ url });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('editing a meal', () => {
  async function openMeal() {
    const app = await renderWithMeals('/', [{ grams: 30 }]);
    await pressControl(/^House kibble/);
    return app;
  }

  test('previews with the stored density and counts the meal once', async () => {
    const app = await renderWithMeals('/', [{ grams: 30 }]);
    await act(() => storeFood(app, { ...KIBBLE, kcalPer100g: 300 }));
    await pressControl(/^House kibble/);
    await enterText(AMOUNT_LABEL, '40');
    expect(screen.getByText('80 kcal remaining after this')).toBeOnTheScreen();
  });

  test('shows the new amount and time on Today', async () => {
    await openMeal();
    await enterText(AMOUNT_LABEL, '40');
    await pickValue('Time', '09:15');
    await pressControl('Save');
    expect(screen.getByText('9:15 AM · 40 g')).toBeOnTheScreen();
  });

  test('names the date to which the meal moved', async () => {
    await openMeal();
    await pickValue('Date', '2027-01-09');
    await pressControl('Save');
    expect(screen.getByText('Meal saved to Jan 9')).toBeOnTheScreen();
    expect(screen.getByText('No meals yet today')).toBeOnTheScreen();
  });

  test('keeps a stored date and time that a time zone change has put in the future', async () => {
    const app = await openMeal();
    await resumeApp(app, '2027-01-09T22:00:00');
    await enterText(AMOUNT_LABEL, '40');
    await pressControl('Save');
    expect(await selectMeals(app)).toMatchObject([{ grams: 40, date: '2027-01-10', time: '08:00' }]);
  });

  test('deletes it with Undo', async () => {
    await openMeal();
    await pressControl('Delete meal');
    expect(screen.getByText('No meals yet today')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByText('8:00 AM · 30 g')).toBeOnTheScreen();
  });
});
