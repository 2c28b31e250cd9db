import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { FileStorage } from '../fileStorage';
import type { PdfPrinter } from '../pdfPrinter';

/** iOS rejects with this code when the print dialog is closed without printing. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

async function readFontBase64(moduleId: number): Promise<string> {
  // For a bundled asset this needs no network: Android copies it out of the package, and iOS returns its path.
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${name} has no localUri.`);
  return new File(localUri).base64();
}

export function createPhonePdfPrinter(files: FileStorage): PdfPrinter {
  return {
    loadFonts: async () => ({
      regular: await readFontBase64(Figtree_400Regular),
      semibold: await readFontBase64(Figtree_600SemiBold),
    }),
    async renderPdf(html, { width, height }) {
      // Without textZoom, Android applies the system's text scale to the page.
      const { uri, base64 } = await printToFileAsync({ html, width, height, textZoom: 100, base64: true });
      if (base64 === undefined) throw new Error(`printToFileAsync returned no base64 for ${uri}.`);
      // Expo Go on Android denies access to the directory of `uri`.
      const fileName = uri.slice(uri.lastIndexOf('/') + 1);
      await files.write('exports', fileName, base64, 'base64');
      return files.getUri('exports', fileName);
    },
    printFile: (uri) =>
      printAsync({ uri }).catch((error: { code?: string }) => {
        if (error.code !== CANCELLED_ERROR_CODE) throw error;
      }),
  };
}
