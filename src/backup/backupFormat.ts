import { z } from 'zod';

import { MAX_SCORE, MIN_SCORE } from '../bcs/score';
import {
  GOALS,
  LIFE_STAGES,
  MAX_KCAL_OVERRIDE,
  MAX_NAME_LENGTH,
  MIN_KCAL_OVERRIDE,
  SEXES,
} from '../cats/cat';
import { FOOD_TYPES, KCAL_PER_100G_RANGE, SERVING_UNITS } from '../foods/food';
import { MAX_GRAMS, MIN_GRAMS } from '../meals/meal';
import { LOCAL_TIME_PATTERN } from '../utils/localDate';
import { countCharacters } from '../utils/text';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../weight/weightEntry';
import { settingsSchema } from './backupSettings';

export const BACKUP_APP_ID = 'tabbyweight';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

function createRangeSchema(min: number, max: number) {
  const message = `must be from ${min} to ${max}`;
  return z.number().min(min, message).max(max, message);
}

const WHOLE_NUMBER_MESSAGE = 'must be a whole number';
const text = z.string().min(1, 'must not be empty');
const date = z.string().date('must be a date such as 2027-01-10');
const timestamp = z.string().datetime('must be a time such as 2027-01-10T08:30:00.000Z');
const note = z.string().nullable();
const weightKg = createRangeSchema(MIN_WEIGHT_KG, MAX_WEIGHT_KG);
const kcalPer100g = createRangeSchema(KCAL_PER_100G_RANGE.min, KCAL_PER_100G_RANGE.max);
const positiveNumber = z.number().finite().positive('must be above 0');
const dailyKcal = positiveNumber.int(WHOLE_NUMBER_MESSAGE).safe();
/** Has no directory separator and no leading dot, so it cannot leave the photos directory. */
const photoFileName = z.string().regex(/^[\w-]{1,100}\.jpg$/, 'must be a plain file name that ends in .jpg');

/** The records of a cat, by table. The keys of each schema are that table's columns, without `catId`. */
export const CAT_RECORD_SCHEMAS = {
  weightEntries: z.object({ id: text, date, weightKg, note, createdAt: timestamp }),
  dailyTargets: z.object({ date, rer: positiveNumber, factor: positiveNumber, kcalTarget: dailyKcal }),
  goalChanges: z.object({ date, goal: z.enum(GOALS) }),
  lifeStageNotices: z.object({ previousKcal: dailyKcal, currentKcal: dailyKcal }),
  bcsEntries: z.object({
    id: text,
    date,
    score: createRangeSchema(MIN_SCORE, MAX_SCORE).int(WHOLE_NUMBER_MESSAGE),
    note,
    photoFile: photoFileName.nullable(),
    createdAt: timestamp,
  }),
  meals: z.object({
    id: text,
    foodId: text,
    foodName: text,
    foodType: z.enum(FOOD_TYPES),
    kcalPer100g,
    grams: createRangeSchema(MIN_GRAMS, MAX_GRAMS),
    kcal: createRangeSchema(0, 7000),
    date,
    time: z.string().regex(LOCAL_TIME_PATTERN, 'must be a time such as 08:30'),
    createdAt: timestamp,
  }),
};

export type CatTableName = keyof typeof CAT_RECORD_SCHEMAS;
export const CAT_TABLE_NAMES = Object.keys(CAT_RECORD_SCHEMAS) as CatTableName[];

const profileSchema = z.object({
  id: text,
  name: text.refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `must have at most ${MAX_NAME_LENGTH} characters`,
  ),
  sex: z.enum(SEXES),
  birthDate: date,
  neutered: z.boolean(),
  neuterDate: date.nullable(),
  lifeStage: z.enum(LIFE_STAGES),
  lifeStageManual: z.boolean(),
  goal: z.enum(GOALS),
  targetWeightKg: weightKg.nullable(),
  kcalOverride: createRangeSchema(MIN_KCAL_OVERRIDE, MAX_KCAL_OVERRIDE).int(WHOLE_NUMBER_MESSAGE).nullable(),
  photoFile: photoFileName.nullable(),
  createdAt: timestamp,
  archived: z.boolean(),
});

const foodSchema = z.object({
  id: text,
  source: z.enum(['builtin', 'scanned', 'custom']),
  name: text,
  brand: z.string().nullable(),
  type: z.enum(FOOD_TYPES),
  kcalPer100g,
  barcode: z
    .string()
    .regex(/^(\d{8}|\d{13})$/, 'must have 8 or 13 digits')
    .nullable(),
  isEstimate: z.boolean(),
  servingGrams: positiveNumber.nullable(),
  servingUnit: z.enum(SERVING_UNITS).nullable(),
  hidden: z.boolean(),
  updatedAt: timestamp,
});

/** zod's own base64 pattern backtracks per group, which overflows the stack on a large photo. */
const base64 = z
  .string()
  .refine(
    (value) => value.length % 4 === 0 && !/[^A-Za-z0-9+/]/.test(value.replace(/==?$/, '')),
    'must be base64',
  );

const records = z.array(z.unknown());
const requiredRecords = records.min(1, 'must have at least one entry');

/** The whole file except the individual records of each cat, which are validated in batches. */
export const backupOutlineSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: timestamp,
  settings: settingsSchema,
  foods: z.array(foodSchema),
  cats: z.array(
    z.object({
      profile: profileSchema,
      weightEntries: requiredRecords,
      dailyTargets: requiredRecords,
      goalChanges: records,
      lifeStageNotices: records.max(1, 'must have at most one entry'),
      bcsEntries: records,
      meals: records,
    }),
  ),
  photos: z.array(z.object({ fileName: photoFileName, base64 })),
});

export type CatRecords = { [Name in CatTableName]: z.infer<(typeof CAT_RECORD_SCHEMAS)[Name]>[] };
export type BackupCat = CatRecords & { profile: z.infer<typeof profileSchema> };
export type Backup = Omit<z.infer<typeof backupOutlineSchema>, 'cats'> & { cats: BackupCat[] };
