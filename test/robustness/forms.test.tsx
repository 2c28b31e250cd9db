import { fireEvent, screen } from '@testing-library/react-native';

import {
  chooseOption,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
  resumeApp,
  selectRows,
} from '../renderApp';
import { resetTimeZone, setTimeZone } from '../timeZone';

async function fillCatForm() {
  await enterText('Name', 'Biscuit');
  await chooseOption('Male');
  await enterText('Years', '4');
  await chooseOption('Neutered');
  await enterText('Current weight in kg', '4');
}

async function fillFoodForm() {
  await enterText('Name', 'Kibble');
  await enterText('Energy in kcal/100 g', '360');
}

const WEIGHT_FORM = {
  url: '/log-weight',
  tableName: 'weightEntries',
  fillForm: () => enterText('Weight in kg', '4.1'),
};
const BCS_FORM = { url: '/log-bcs', tableName: 'bcsEntries', fillForm: () => chooseOption('5 of 9, Ideal') };
const MEAL_FORM = {
  url: '/meal-amount?foodId=typical-dry',
  tableName: 'meals',
  fillForm: () => enterText('Amount in g', '20'),
};
const CAT_FORM = { url: '/cat-editor', tableName: 'cats', fillForm: fillCatForm };
const FOOD_FORM = { url: '/food-editor', tableName: 'foods', fillForm: fillFoodForm };

afterEach(resetTimeZone);

test.each([WEIGHT_FORM, BCS_FORM, MEAL_FORM, CAT_FORM, FOOD_FORM])(
  'a double tap on Save in $url adds one row',
  async ({ url, tableName, fillForm }) => {
    const app = await renderApp({ url, isPremium: true });
    const countRows = async () => (await selectRows(app, `SELECT id FROM ${tableName}`)).length;
    const initialCount = await countRows();
    await fillForm();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await countRows()).toBe(initialCount + 1);
  },
);

describe.each([WEIGHT_FORM, BCS_FORM, MEAL_FORM])(
  '$url, opened on 10 January,',
  ({ url, tableName, fillForm }) => {
    async function openForm() {
      setTimeZone('Europe/Berlin');
      const app = await renderApp({ url, cats: [{ weighIns: [{ daysAgo: 7, weightKg: 4 }] }] });
      await fillForm();
      return app;
    }

    async function saveAndGetDate(app) {
      await pressControl('Save');
      return (await selectRows(app, `SELECT max(date) AS date FROM ${tableName}`))[0].date;
    }

    test('saves that date after midnight', async () => {
      const app = await openForm();
      await resumeApp(app, '2027-01-11T00:05:00');
      expect(await saveAndGetDate(app)).toBe('2027-01-10');
    });

    test('saves that date in a time zone where it is already 11 January', async () => {
      const app = await openForm();
      setTimeZone('Pacific/Auckland');
      await resumeApp(app);
      expect(await saveAndGetDate(app)).toBe('2027-01-10');
    });
  },
);
