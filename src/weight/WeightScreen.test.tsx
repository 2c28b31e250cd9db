import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import {
  chooseOption,
  enterText,
  failStatements,
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
} from '../../test/renderApp';
import { buildWeighIns, listCompoundedWeights } from '../../test/weightSeries';
import { setGoalChange } from '../cats/catRepository';
import * as geometry from './chart/geometry';
import * as trend from './trend';
import { logWeight } from './weightCommands';

const EMPTY_TEXT = 'Log another weigh-in to see a trend';

const SHORT_HISTORY = {
  weighIns: [
    { daysAgo: 14, weightKg: 4, note: 'After the vet' },
    { daysAgo: 7, weightKg: 4.04 },
    { daysAgo: 0, weightKg: 4.1 },
  ],
};

const renderWeightTab = (seed = {}, options = {}) => renderApp({ url: '/weight', cats: [seed], ...options });
const getChart = () => screen.getByRole('adjustable');

async function performChartAction(actionName) {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

/** Drags across the chart through each of `xs`. */
async function dragAcrossChart(xs) {
  const events = xs.map((x) => ({ state: State.ACTIVE, x }));
  await act(async () => fireGestureHandler(getByGestureTestId('chart-drag'), events));
}

afterEach(() => jest.restoreAllMocks());

describe('the empty chart', () => {
  test('asks for a weigh-in on another day when all are from today', async () => {
    const prepare = (context, [cat]) =>
      logWeight(context, cat.id, { date: '2027-01-10', weightKg: 4.1, note: null });
    await renderWeightTab({}, { prepare });

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('The next one needs to be on another day.')).toBeOnTheScreen();
  });

  test('offers All when older weigh-ins exist', async () => {
    await renderWeightTab({ weighIns: buildWeighIns([4, 4], 400) });
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

    await pressControl('Show all');

    expect(getChart()).toHaveAccessibleName(/all time\. 2 weigh-ins/);
  });
});

describe('the chart', () => {
  test('describes the trend, the target and the markers to a screen reader', async () => {
    const prepare = ({ database }, [cat]) =>
      database.write((transaction) =>
        setGoalChange(transaction, cat.id, { date: '2027-01-05', goal: 'gain' }),
      );
    await renderWeightTab({ ...SHORT_HISTORY, targetWeightKg: 4.4, neuterDate: '2026-12-20' }, { prepare });

    expect(getChart()).toHaveAccessibleName(
      'Weight chart, past month. 3 weigh-ins. The trend goes from 4.0 kg on Dec 27, 2026 to 4.1 kg on Jan 10. ' +
        'Target 4.4 kg. Neutered on Dec 20, 2026. Goal: Gain on Jan 5.',
    );
  });

  test('lets a screen reader step back to the first weigh-in and no further', async () => {
    await renderWeightTab(SHORT_HISTORY);

    for (let step = 0; step < 3; step += 1) await performChartAction('decrement');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Sun, Dec 27, 2026: 4.0 kg. Trend 4.0 kg · “After the vet”',
    });
  });

  test('gives one haptic tick for each weigh-in that a drag reaches', async () => {
    const app = await renderWeightTab(SHORT_HISTORY);

    await dragAcrossChart([2000, 1999, 1, 0]);

    expect(app.haptics.playSelection).toHaveBeenCalledTimes(2);
  });

  test('returns to the latest weigh-in on request', async () => {
    await renderWeightTab(SHORT_HISTORY);
    await dragAcrossChart([0]);

    await pressControl('Back to the latest weigh-in');

    expect(screen.getByText('Latest · today')).toBeOnTheScreen();
  });

  test('clears the selection when the range changes', async () => {
    await renderWeightTab(SHORT_HISTORY);
    await dragAcrossChart([0]);

    await chooseOption('All, all time');

    expect(screen.getByText('Latest · today')).toBeOnTheScreen();
  });

  test('remembers the range after a restart', async () => {
    const { services } = await renderWeightTab(SHORT_HISTORY);
    await chooseOption('1Y, past year');
    screen.unmount();

    await renderApp({ url: '/weight', cats: [], services });

    expect(screen.getByRole('radio', { name: '1Y, past year' })).toBeChecked();
  });

  test('says what the pace needs when weigh-ins are months apart', async () => {
    await renderWeightTab({ weighIns: buildWeighIns([4, 4, 4, 4], 91) });

    expect(screen.getByText('Pace needs 3 weigh-ins, 1–8 weeks apart')).toBeOnTheScreen();
  });

  test('shows the figures of a diet', async () => {
    const weighIns = buildWeighIns(listCompoundedWeights(7.5, -1, 27));
    await renderWeightTab({ goal: 'lose', targetWeightKg: 5, weighIns });

    for (const text of ['Losing about 1% a week', '−1.7 kg', '0.8 kg to lose', 'April 2027']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('the cost of the chart', () => {
  test('estimates the trend once for Today, Weight and every range', async () => {
    const estimateTrend = jest.spyOn(trend, 'estimateTrend');
    await renderApp({ cats: [{ weighIns: buildWeighIns(listCompoundedWeights(4, 0.4, 30)) }] });

    await openTab('Weight');
    await chooseOption('1M, past month');
    await chooseOption('All, all time');

    expect(estimateTrend).toHaveBeenCalledTimes(1);
  });

  test('reuses the trend for the vet report', async () => {
    await renderWeightTab(SHORT_HISTORY);
    const estimateTrend = jest.spyOn(trend, 'estimateTrend');
    await openTab('Reports');

    await pressControl('Generate report');

    expect(screen.getByLabelText('Report for Miso')).toHaveTextContent(/End.*4\.1 kg/s);
    expect(estimateTrend).not.toHaveBeenCalled();
  });

  test('builds no geometry while scrubbing', async () => {
    await renderWeightTab(SHORT_HISTORY);
    const buildGeometry = jest.spyOn(geometry, 'buildWeightChartGeometry');

    await dragAcrossChart([2000, 0]);

    expect(screen.getByText('Sun, Dec 27, 2026')).toBeOnTheScreen();
    expect(buildGeometry).not.toHaveBeenCalled();
  });

  test('mounts as many paths for 7,300 weigh-ins as for 3, and few rows', async () => {
    await renderWeightTab(SHORT_HISTORY);
    const pathCount = screen.UNSAFE_getAllByType(Path).length;
    screen.unmount();

    await renderWeightTab({ birthDate: '2005-01-01', weighIns: buildWeighIns(Array(7300).fill(4), 1) });
    await chooseOption('All, all time');

    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(pathCount);
    expect(screen.getAllByText('4.0 kg').length).toBeLessThan(60);
  });
});

describe('the list', () => {
  test('groups weigh-ins by month, with the change from the previous one', async () => {
    await renderWeightTab(SHORT_HISTORY);

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sun, Jan 10/ })).toHaveTextContent(/\+60 g4\.1 kg/);
  });

  test('edits a weigh-in on a tap', async () => {
    await renderWeightTab(SHORT_HISTORY);

    await pressControl(/^Sun, Jan 3/);
    await enterText('Weight in kg', '4.07');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Sun, Jan 3/ })).toHaveTextContent(/\+70 g/);
  });

  test('removes a deleted weigh-in from the chart until Undo', async () => {
    await renderWeightTab(SHORT_HISTORY);

    await pressControl('Delete weigh-in of Jan 3, 2027');
    expect(getChart()).toHaveAccessibleName(/2 weigh-ins/);
    await pressControl('Undo');

    expect(getChart()).toHaveAccessibleName(/3 weigh-ins/);
  });

  test('explains why the only weigh-in stays', async () => {
    await renderWeightTab();

    await pressControl('Delete weigh-in of Jan 10, 2027');

    expect(screen.getByText(/needs one weigh-in/)).toBeOnTheScreen();
  });

  test('offers a retry when the weigh-ins cannot be loaded', async () => {
    const prepare = async (context) => failStatements(context, /FROM weightEntries/);
    const app = await renderWeightTab(SHORT_HISTORY, { prepare });
    failStatements(app, /^$/);

    await pressControl('Try again');

    expect(getChart()).toBeOnTheScreen();
  });
});

describe('the notices', () => {
  const DRIFT_TITLE = 'Miso’s weight is creeping up';

  test.each(['/', '/weight'])('shows the caution for 5.00 to 4.85 kg in 7 days at %s', async (url) => {
    await renderApp({ url, cats: [{ weighIns: buildWeighIns([5, 4.85]) }] });

    expect(screen.getByText(/Down about 3% a week.*speak to your vet/)).toBeOnTheScreen();
  });

  test('hides a drift on Weight after it is dismissed on Today', async () => {
    await renderApp({ cats: [{ weighIns: buildWeighIns(listCompoundedWeights(4, 0.4, 27)) }] });
    expect(screen.getByText(DRIFT_TITLE)).toBeOnTheScreen();

    await pressControl('Dismiss');
    await openTab('Weight');

    expect(screen.queryByText(DRIFT_TITLE)).toBeNull();
  });
});
