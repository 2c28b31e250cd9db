import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { RENDERED_PDF_URI } from '../../test/fakes/pdfPrinter';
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
import { SELECTED_CAT_ID } from '../cats/selectedCat';
import { generateReport } from './reportCommands';

const NOTE_LABEL = 'Note for the vet (optional)';
const PERIOD = 'Nov 1 – Nov 30, 2026';
const EXPORT_URI = 'file:///exports/Miso-vet-report-2027-01-10.pdf';

function generateNovemberReport(context, [cat]) {
  return generateReport(context, cat, {
    period: { from: '2026-11-01', to: '2026-11-30' },
    note: 'Eats well',
  });
}

/** The owner is on the free tier, and has spent the free report. */
function renderWithReport() {
  return renderApp({ url: '/reports', prepare: generateNovemberReport });
}

function openListedReport() {
  return pressControl(/^Nov 1 – Nov 30, 2026/);
}

function getPreview() {
  return screen.getByLabelText('Report for Miso');
}

describe('generating', () => {
  test('the default period is 3 months', async () => {
    await renderApp({ url: '/reports' });

    await pressControl('Generate report');

    expect(getPreview()).toHaveTextContent(/Oct 10, 2026 – Jan 10, 2027/);
  });

  test('a preset follows the date past midnight', async () => {
    const app = await renderApp({ url: '/reports' });
    await chooseOption('1M, past month');
    await resumeApp(app, '2027-01-11T08:00:00');

    await pressControl('Generate report');

    expect(getPreview()).toHaveTextContent(/Dec 11, 2026 – Jan 11, 2027/);
  });

  test('All time starts at the first record of any kind', async () => {
    await renderApp({ url: '/reports', cats: [{ scores: [{ daysAgo: 400, score: 5 }] }] });

    await chooseOption('All, all time');

    expect(screen.getByText('Dec 6, 2025 – Jan 10, 2027')).toBeOnTheScreen();
  });

  test('custom dates and the note reach the page', async () => {
    await renderApp({ url: '/reports' });
    await pressControl('Choose dates');
    await pickValue('From', '2026-11-01');
    await pickValue('To', '2026-11-30');
    await enterText(NOTE_LABEL, 'Begs at night');

    await pressControl('Generate report');

    expect(getPreview()).toHaveTextContent(/Nov 1 – Nov 30, 2026.*Begs at night/);
  });

  test('an inverted period is rejected at the field', async () => {
    const app = await renderApp({ url: '/reports' });
    await pressControl('Choose dates');
    await pickValue('To', '2026-10-01');

    await pressControl('Generate report');

    expect(screen.getByText('Choose Oct 10, 2026 or a later date.')).toBeOnTheScreen();
    expect(app.pdfPrinter.renderPdf).not.toHaveBeenCalled();
  });

  test.each([
    ['moving the start', () => pickValue('From', '2026-09-01')],
    ['choosing a preset', () => chooseOption('1Y, past year')],
  ])('%s clears the error of an inverted period', async (_action, correctPeriod) => {
    await renderApp({ url: '/reports' });
    await pressControl('Choose dates');
    await pickValue('To', '2026-10-01');
    await pressControl('Generate report');
    expect(screen.getByText('Check “To” above.')).toBeOnTheScreen();

    await correctPeriod();

    expect(screen.queryByText(/^Check .* above/)).toBeNull();
  });

  test('a failure is announced to screen readers', async () => {
    const app = await renderApp({ url: '/reports' });
    app.pdfPrinter.renderPdf.mockRejectedValue(new Error('Injected failure'));

    await pressControl('Generate report');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('The report could not be made.'),
    );
  });

  test('progress shows until the PDF is rendered', async () => {
    const app = await renderApp({ url: '/reports' });
    let finishRendering;
    app.pdfPrinter.renderPdf.mockReturnValue(new Promise((resolve) => (finishRendering = resolve)));

    await pressControl('Generate report');
    expect(screen.getByRole('button', { name: 'Generating…' })).toBeBusy();
    await act(async () => finishRendering(RENDERED_PDF_URI));
    await flushUpdates();

    expect(getPreview()).toBeOnTheScreen();
  });

  test('a double tap generates one report', async () => {
    const app = await renderApp({ url: '/reports', isPremium: true });
    const button = screen.getByRole('button', { name: 'Generate report' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(await selectRows(app, 'SELECT id FROM reports')).toHaveLength(1);
  });

  test('a failure is shown and keeps the note', async () => {
    const app = await renderApp({ url: '/reports' });
    app.pdfPrinter.renderPdf.mockRejectedValue(new Error('Injected failure'));
    await enterText(NOTE_LABEL, 'Begs at night');

    await pressControl('Generate report');

    expect(screen.getByText(/The report could not be made/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Begs at night');
  });

  test('after going back, the report is listed and the note is empty', async () => {
    await renderApp({ url: '/reports' });
    await enterText(NOTE_LABEL, 'Begs at night');
    await pressControl('Generate report');

    await pressControl('Back');

    expect(screen.getByText('Made today')).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
  });

  test('a second free report opens the paywall', async () => {
    const app = await renderWithReport();

    await pressControl('Generate report');

    expect(screen).toHavePathname('/paywall');
    expect(app.pdfPrinter.renderPdf).toHaveBeenCalledTimes(1);
  });

  test('a purchase on that paywall continues with the requested report', async () => {
    await renderWithReport();
    await enterText(NOTE_LABEL, 'Begs at night');
    await pressControl('Generate report');

    await pressControl('Continue');

    expect(getPreview()).toHaveTextContent(/Begs at night/);
  });
});

describe('an earlier report', () => {
  test('reopens after the free report is spent', async () => {
    await renderWithReport();

    await openListedReport();

    expect(getPreview()).toHaveTextContent(/Eats well/);
  });

  test('is shared from the list under a readable name', async () => {
    const app = await renderWithReport();

    await pressControl(`Share report for ${PERIOD}`);

    expect(app.shareSheet.shareFile).toHaveBeenCalledWith(EXPORT_URI, 'pdf');
  });

  test('is printed from the preview', async () => {
    const app = await renderWithReport();
    await openListedReport();

    await pressControl('Print');

    expect(app.pdfPrinter.printFile).toHaveBeenCalledWith(EXPORT_URI);
  });

  test('opens one share sheet on a double tap', async () => {
    const app = await renderWithReport();
    app.shareSheet.shareFile.mockReturnValue(new Promise(() => undefined));

    await pressControl(`Share report for ${PERIOD}`);
    await pressControl(`Share report for ${PERIOD}`);

    expect(app.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  test('says so if sharing fails', async () => {
    const app = await renderWithReport();
    app.shareSheet.shareFile.mockRejectedValue(new Error('Injected failure'));

    await pressControl(`Share report for ${PERIOD}`);

    expect(screen.getByText('The report could not be shared. Please try again.')).toBeOnTheScreen();
  });

  test('says so if its files are missing', async () => {
    const app = await renderWithReport();
    app.files.list('reports').forEach((fileName) => app.files.remove('reports', fileName));
    await openListedReport();

    await pressControl('Share');

    expect(screen.getByText('The preview could not be opened')).toBeOnTheScreen();
    expect(screen.getByText('This report’s PDF is no longer on this phone.')).toBeOnTheScreen();
  });

  test('is deleted from the list', async () => {
    await renderWithReport();

    await pressControl(`Delete report for ${PERIOD}`);

    expect(screen.queryByText(PERIOD)).toBeNull();
  });

  test('is deleted from the preview, which closes', async () => {
    await renderWithReport();
    await openListedReport();

    await pressControl('Delete report');

    expect(screen).toHavePathname('/reports');
    expect(screen.queryByText(PERIOD)).toBeNull();
  });

  test('stays if the deletion is declined', async () => {
    const app = await renderWithReport();
    app.dialogs.confirm.mockResolvedValue(false);

    await pressControl(`Delete report for ${PERIOD}`);

    expect(screen.getByText(PERIOD)).toBeOnTheScreen();
  });

  test('stays, with a message, if the deletion fails', async () => {
    const app = await renderWithReport();
    failStatements(app, /DELETE FROM reports/);

    await pressControl(`Delete report for ${PERIOD}`);

    expect(screen.getByText('The report could not be deleted. Please try again.')).toBeOnTheScreen();
    expect(screen.getByText(PERIOD)).toBeOnTheScreen();
  });
});

describe('a read-only cat', () => {
  /** Miso has a report, and became read-only when an older cat was unarchived. */
  function renderReadOnlyCat() {
    return renderApp({
      url: '/reports',
      cats: [{ name: 'Biscuit', archived: true }, {}],
      async prepare(context, [olderCat, cat]) {
        await generateNovemberReport(context, [cat]);
        await context.database.write((transaction) =>
          transaction.updateRow('cats', olderCat.id, { archived: false }),
        );
        await context.preferences.set(SELECTED_CAT_ID, cat.id);
      },
    });
  }

  test('has no Generate or Delete', async () => {
    await renderReadOnlyCat();

    expect(screen.getByText(PERIOD)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Generate report|Delete report/ })).toBeNull();
  });

  test('can still reopen and share a report', async () => {
    const app = await renderReadOnlyCat();
    await openListedReport();

    await pressControl('Share');

    expect(app.shareSheet.shareFile).toHaveBeenCalledWith(EXPORT_URI, 'pdf');
  });
});

test('a link to an unknown report, without any cat, says that it is not here', async () => {
  await renderApp({ url: '/report?reportId=unknown', cats: [] });

  expect(screen.getByText('This report is not here')).toBeOnTheScreen();
});
