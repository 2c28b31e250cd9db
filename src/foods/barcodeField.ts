import type { z } from 'zod';

import { rejectField } from '../utils/formSchemas';
import { extractBarcodeDigits, normalizeBarcode } from './barcode';

/** Normalizes the text of a form's `barcode` field, or reports whether its length or check digit is wrong. */
export function parseBarcodeField(text: string, context: z.RefinementCtx): string {
  const message =
    extractBarcodeDigits(text) === null
      ? 'Enter all 8, 12 or 13 digits, including the small ones at each end.'
      : 'One of these digits looks wrong. Compare them with the pack.';
  return normalizeBarcode(text) ?? rejectField(context, 'barcode', message);
}
