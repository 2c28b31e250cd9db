import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { seedMeals, TREAT } from '../../test/mealFixtures';
import {
  failStatements,
  flushUpdates,
  pickValue,
  pressControl,
  renderApp,
  resumeApp,
  selectRows,
} from '../../test/renderApp';
import { SELECTED_CAT_ID } from '../cats/selectedCat';
import { logWeight } from '../weight/weightCommands';

const DELETE_LABEL = 'Delete House kibble at 8:00 AM';

function renderToday(meals = [], catSeed = {}) {
  return renderApp({ cats: [catSeed], prepare: (context, [cat]) => seedMeals(context, cat, meals) });
}

describe('the ring', () => {
  test('shows the whole target as remaining before the first meal', async () => {
    await renderToday();
    expect(screen.getByLabelText('0 of 240 kcal eaten')).toBeOnTheScreen();
    expect(screen.getByText('240')).toBeOnTheScreen();
    expect(screen.getByText('No meals yet today')).toBeOnTheScreen();
  });

  test('does not call an unfinished day under target', async () => {
    await renderToday([{ grams: 40 }]);
    expect(screen.getByText('80')).toBeOnTheScreen();
    expect(screen.getByText('kcal remaining')).toBeOnTheScreen();
    expect(screen.queryByText('Under target')).toBeNull();
  });

  test.each([
    [54, 'Within target', 'kcal remaining'],
    [66, 'Within target', 'kcal over'],
    [67, 'Over target', 'kcal over'],
  ])('describes %d g in words: %s, %s', async (grams, statusLabel, differenceLabel) => {
    await renderToday([{ grams }]);
    expect(screen.getByText(statusLabel)).toBeOnTheScreen();
    expect(screen.getByText(differenceLabel)).toBeOnTheScreen();
  });

  test('loads again after a failed read', async () => {
    const app = await renderToday([{ date: '2027-01-09' }]);
    failStatements(app, /FROM meals/);
    await pressControl('Previous day');
    app.connection.onStatement = () => undefined;
    await pressControl('Try again');
    expect(screen.getByLabelText('120 of 240 kcal eaten')).toBeOnTheScreen();
  });
});

test('the reminder offer is hidden until the meals above it have loaded', async () => {
  const app = await renderToday();
  await pressControl('Previous day');
  failStatements(app, /FROM meals/);
  await pressControl('Back to today');
  expect(screen.queryByText('Would reminders help?')).toBeNull();
});

describe('treats', () => {
  test('have no note at 10% of the target', async () => {
    await renderToday([{ food: TREAT, grams: 6 }]);
    expect(screen.getByText('Treats 10% of target')).toBeOnTheScreen();
    expect(screen.queryByText(/keeping treats/)).toBeNull();
  });

  test('have a note above 10% of the target', async () => {
    await renderToday([{ food: TREAT, grams: 7 }]);
    expect(screen.getByText(/keeping treats to 10%/)).toBeOnTheScreen();
  });
});

describe('the date toolbar', () => {
  test('shows an earlier day against its own target', async () => {
    const weighIns = [
      { daysAgo: 7, weightKg: 5 },
      { daysAgo: 0, weightKg: 4 },
    ];
    await renderToday([{ date: '2027-01-09' }], { weighIns });
    await pressControl('Previous day');
    expect(screen.getByLabelText('120 of 280 kcal eaten')).toBeOnTheScreen();
    expect(screen.getByText('Under target')).toBeOnTheScreen();
  });

  test('shows a picked day without meals as not logged', async () => {
    await renderToday();
    await pickValue('Day', '2026-12-25');
    expect(screen.getByLabelText('Day: Fri, Dec 25, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Not logged')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('closes the inline picker with Done', async () => {
      await renderToday();
      await pressControl(/^Day: /);
      await pressControl('Done');
      expect(screen.queryByLabelText('Day picker')).toBeNull();
    });
  } else {
    test('adds no Done button to the picker dialog', async () => {
      await renderToday();
      await pressControl(/^Day: /);
      expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    });
  }

  test('returns to today in one tap', async () => {
    await renderToday();
    await pickValue('Day', '2026-12-25');
    await pressControl('Back to today');
    expect(screen.getByText('Today, Jan 10')).toBeOnTheScreen();
  });

  test('stops at today and at the birth date', async () => {
    await renderToday([], { birthDate: '2026-06-01' });
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
    await pickValue('Day', '2026-06-01');
    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  });
});

describe('local midnight', () => {
  test('starts a new day while the app is open', async () => {
    const app = await renderToday([{}]);
    app.clock.setTime('2027-01-11T00:00:00');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();
    expect(screen.getByText('Today, Jan 11')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 240 kcal eaten')).toBeOnTheScreen();
  });

  test('starts a new day when the app resumes, also from an earlier day', async () => {
    const app = await renderToday([{}]);
    await pressControl('Previous day');
    await resumeApp(app, '2027-01-12T07:00:00');
    expect(screen.getByText('Today, Jan 12')).toBeOnTheScreen();
  });
});

describe('deleting a meal', () => {
  test('can be undone', async () => {
    await renderToday([{}]);
    await pressControl(DELETE_LABEL);
    expect(screen.getByLabelText('0 of 240 kcal eaten')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByLabelText('120 of 240 kcal eaten')).toBeOnTheScreen();
  });

  test('is available as a screen reader action', async () => {
    const app = await renderToday([{}]);
    fireEvent(screen.getByText('House kibble'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushUpdates();
    expect(await selectRows(app, 'SELECT * FROM meals')).toEqual([]);
  });

  test('reports a failure and keeps the meal', async () => {
    const app = await renderToday([{}]);
    failStatements(app, /DELETE FROM meals/);
    await pressControl(DELETE_LABEL);
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByText('House kibble')).toBeOnTheScreen();
  });
});

describe('an unusual target', () => {
  test.each([
    [145, /below 150 kcal a day/],
    [650, /above 600 kcal a day/],
  ])('of %d kcal shows a warning', async (kcalOverride, warning) => {
    await renderToday([], { kcalOverride });
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('stays dismissed when a weigh-in changes the target', async () => {
    const app = await renderToday([], { goal: 'lose', weighIns: [{ daysAgo: 30, weightKg: 3.5 }] });
    await pressControl('Got it');
    await act(() => logWeight(app, app.cat.id, { date: '2027-01-10', weightKg: 3.4, note: null }));
    await flushUpdates();
    expect(screen.getByText('Target 140 kcal')).toBeOnTheScreen();
    expect(screen.queryByText(/below 150 kcal a day/)).toBeNull();
  });
});

test('shows the meals of a read-only cat without controls to change them', async () => {
  await renderApp({
    cats: [{}, { name: 'Pixel', mealDayCount: 1 }],
    prepare: ({ preferences }, cats) => preferences.set(SELECTED_CAT_ID, cats[1].id),
  });
  expect(screen.getByText('Chicken pâté')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Log meal|Chicken pâté/ })).toBeNull();
});
