import { createHash } from 'node:crypto';
import { z } from 'zod';

import { normalizeBarcode } from './barcode';
import { FOOD_CATALOG } from './catalog';
import { isPlausibleDensity } from './energy';
import { FOOD_TYPES, SERVING_UNITS } from './food';
import { FOOD_SOURCES } from './foodSources';

const { entries, version } = FOOD_CATALOG;
const products = entries.filter((entry) => entry.source !== 'median');
const barcodes = entries.map((entry) => entry.barcode).filter((barcode) => barcode !== null);
const creditedSources = ['median', ...FOOD_SOURCES.map((source) => source.id)];

const entrySchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    name: z.string().regex(/^\S.{0,48}\S$/),
    brand: z.string().min(1).nullable(),
    type: z.enum(FOOD_TYPES),
    kcalPer100g: z.number(),
    barcode: z.string().nullable(),
    source: z.string(),
    isEstimate: z.boolean(),
    servingGrams: z.number().min(30).max(200).nullable(),
    servingUnit: z.enum(SERVING_UNITS).nullable(),
  })
  .refine((entry) => isPlausibleDensity(entry.kcalPer100g, entry.type), 'kcalPer100g is implausible for type')
  .refine(
    ({ barcode }) => barcode === null || normalizeBarcode(barcode) === barcode,
    'barcode is not normalized',
  )
  .refine((entry) => (entry.servingGrams === null) === (entry.servingUnit === null), 'serving is incomplete')
  .refine((entry) => entry.servingUnit !== 'cup' || entry.type === 'dry', 'servingUnit cup requires type dry')
  .refine(
    (entry) => entry.source.split('+').every((id) => creditedSources.includes(id)),
    'source is unknown',
  );

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('food catalog', () => {
  test('has its content hash as its version', () => {
    expect(version).toBe(createHash('sha256').update(JSON.stringify(entries)).digest('hex').slice(0, 12));
  });

  test('has only valid entries', () => {
    const errors = entries.flatMap((entry) =>
      (entrySchema.safeParse(entry).error?.issues ?? []).map((issue) => ({ id: entry.id, ...issue })),
    );
    expect(errors).toEqual([]);
  });

  test('has unique ids', () => {
    expect(listDuplicates(entries.map((entry) => entry.id))).toEqual([]);
  });

  test('has unique barcodes', () => {
    expect(listDuplicates(barcodes)).toEqual([]);
  });

  test('has no two entries with the same brand, name and type', () => {
    expect(listDuplicates(entries.map(({ brand, name, type }) => `${brand} ${name} ${type}`))).toEqual([]);
  });

  test('has at least 400 products, 40 brands and 120 barcodes', () => {
    expect(products.length).toBeGreaterThanOrEqual(400);
    expect(new Set(products.map((entry) => entry.brand)).size).toBeGreaterThanOrEqual(40);
    expect(barcodes.length).toBeGreaterThanOrEqual(120);
  });

  test('has one typical entry of each type, marked as an estimate', () => {
    expect(entries.filter((entry) => entry.source === 'median')).toMatchObject(
      FOOD_TYPES.map((type) => ({ type, isEstimate: true })),
    );
  });
});
