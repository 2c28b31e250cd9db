import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../shareSheet';

/** Android reads `mimeType`; iOS reads `UTI`. */
const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const phoneShareSheet: ShareSheet = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARE_OPTIONS[fileType]),
};
