import { render, screen } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';

import { createPhonePdfPrinter } from './pdfPrinter';
import { PhoneReportPreview } from './PhoneReportPreview';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('@expo-google-fonts/figtree/400Regular', () => ({ Figtree_400Regular: 400 }));
jest.mock('@expo-google-fonts/figtree/600SemiBold', () => ({ Figtree_600SemiBold: 600 }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId) => ({ downloadAsync: async () => ({ localUri: `file:///${moduleId}.ttf` }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ base64: async () => `base64 of ${uri}` })),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

describe('the PDF printer', () => {
  const files = { write: jest.fn(), getUri: (directory, fileName) => `file:///${directory}/${fileName}` };
  const printer = createPhonePdfPrinter(files);

  function renderPdf() {
    printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/a.pdf', base64: 'JVBERg==' });
    return printer.renderPdf('<p>Miso</p>', { width: 595, height: 842 });
  }

  test('reads both font weights from their local files', async () => {
    expect(await printer.loadFonts()).toEqual({
      regular: 'base64 of file:///400.ttf',
      semibold: 'base64 of file:///600.ttf',
    });
  });

  test('renders at the paper size, without the system’s text scale', async () => {
    await renderPdf();

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Miso</p>',
      width: 595,
      height: 842,
      textZoom: 100,
      base64: true,
    });
  });

  test('writes the PDF to the exports directory', async () => {
    expect(await renderPdf()).toBe('file:///exports/a.pdf');
    expect(files.write).toHaveBeenLastCalledWith('exports', 'a.pdf', 'JVBERg==', 'base64');
  });

  test('prints the stored file', async () => {
    printAsync.mockResolvedValue(undefined);

    await printer.printFile('file:///a.pdf');

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///a.pdf' });
  });

  test('treats a closed iOS print dialog as no failure', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.printFile('file:///a.pdf')).resolves.toBeUndefined();
  });

  test('passes on any other print failure', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(printer.printFile('file:///a.pdf')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

describe('the report preview', () => {
  function renderWebViewProps() {
    render(<PhoneReportPreview html="<p>Miso</p>" label="Report for Miso" />);
    return screen.getByLabelText('Report for Miso').props;
  }

  test('shows the HTML with JavaScript off', () => {
    expect(renderWebViewProps()).toMatchObject({ source: { html: '<p>Miso</p>' }, javaScriptEnabled: false });
  });

  test('fits the page and allows pinch zoom', () => {
    expect(renderWebViewProps()).toMatchObject({ scalesPageToFit: true, setBuiltInZoomControls: true });
  });

  test('loads its own document', () => {
    expect(renderWebViewProps().onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  });

  test.each(['https://example.invalid/', 'tel:123', 'file:///a.html'])('refuses to navigate to %s', (url) => {
    expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(false);
  });

  test('hands no URL to the system browser', () => {
    expect(renderWebViewProps().originWhitelist).toEqual(['*']);
  });
});
