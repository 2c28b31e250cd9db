import { z } from 'zod';

import type { PickedDocument } from '../services/documentPicker';
import { RuleError } from '../utils/errors';
import { countRecords, listPhotoFiles } from './backupCats';
import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  backupOutlineSchema,
  CAT_RECORD_SCHEMAS,
  CAT_TABLE_NAMES,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from './backupFormat';
import { createProgress, type ProgressListener } from './progress';

type Path = (string | number)[];

const OTHER_FILE_MESSAGE = 'This file is not a Tabbyweight backup. Choose the .json file that Export made.';

const headerSchema = z.object({ app: z.literal(BACKUP_APP_ID), formatVersion: z.number() });

/** Formats a zod issue as a predicate, such as "is missing", like the messages in backupFormat.ts. */
const describeIssue: z.ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_enum_value') return { message: `must be one of ${issue.options.join(', ')}` };
  if (issue.code !== 'invalid_type') return { message: 'has a value that is not allowed' };
  return { message: issue.received === 'undefined' ? 'is missing' : `must be of type ${issue.expected}` };
};

function createValueError(path: Path, problem: string): RuleError {
  const location = path
    .map((segment) => (typeof segment === 'number' ? `no. ${segment + 1}` : segment))
    .join(' › ');
  return new RuleError(
    `Backup value ${path.join('.')} ${problem}.`,
    `This backup has a faulty entry: “${location}” ${problem}.`,
  );
}

function parseValue<Schema extends z.ZodTypeAny>(
  schema: Schema,
  value: unknown,
  path: Path,
): z.infer<Schema> {
  const result = schema.safeParse(value, { errorMap: describeIssue });
  const issue = result.error?.issues[0];
  if (issue) throw createValueError([...path, ...issue.path], issue.message);
  return result.data;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    const damagedMessage = 'This backup is incomplete or damaged. Copy or export it again.';
    throw new RuleError(
      'Backup text is not valid JSON.',
      text.includes(`"${BACKUP_APP_ID}"`) ? damagedMessage : OTHER_FILE_MESSAGE,
    );
  }
}

function assertSupportedFormat(json: unknown): void {
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new RuleError('Backup header is missing app or formatVersion.', OTHER_FILE_MESSAGE);
  if (header.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new RuleError(
      `Backup formatVersion ${header.formatVersion} exceeds ${BACKUP_FORMAT_VERSION}.`,
      'This backup was made by a newer version of Tabbyweight. Update the app, then try again.',
    );
  }
}

function collectUniqueKeys(keys: readonly string[], path: Path): Set<string> {
  const uniqueKeys = new Set<string>();
  for (const key of keys) {
    if (uniqueKeys.has(key)) throw createValueError(path, `has ${key} more than once`);
    uniqueKeys.add(key);
  }
  return uniqueKeys;
}

function assertConsistent({ cats, foods, photos }: Backup): void {
  const foodIds = collectUniqueKeys(
    foods.map(({ id }) => id),
    ['foods'],
  );
  const photoFiles = collectUniqueKeys(
    photos.map(({ fileName }) => fileName),
    ['photos'],
  );
  collectUniqueKeys(
    cats.map(({ profile }) => profile.id),
    ['cats'],
  );
  for (const tableName of ['weightEntries', 'bcsEntries', 'meals'] as const) {
    collectUniqueKeys(
      cats.flatMap((cat) => cat[tableName].map(({ id }) => id)),
      [tableName],
    );
  }

  cats.forEach((cat, catIndex) => {
    for (const tableName of ['dailyTargets', 'goalChanges'] as const) {
      collectUniqueKeys(
        cat[tableName].map(({ date }) => date),
        ['cats', catIndex, tableName],
      );
    }
    const mealIndex = cat.meals.findIndex(({ foodId }) => !foodIds.has(foodId));
    if (mealIndex >= 0) {
      throw createValueError(
        ['cats', catIndex, 'meals', mealIndex],
        'refers to a food that is not in the file',
      );
    }
    if (listPhotoFiles(cat).some((fileName) => !photoFiles.has(fileName))) {
      throw createValueError(['cats', catIndex], 'refers to a photo that is not in the file');
    }
  });
}

/** Validates all of `document`. Throws a `RuleError` that names the first problem. */
export async function parseBackup(document: PickedDocument, onProgress?: ProgressListener): Promise<Backup> {
  if (document.sizeBytes > MAX_BACKUP_BYTES) {
    throw new RuleError(
      `Backup sizeBytes ${document.sizeBytes} exceeds ${MAX_BACKUP_BYTES}.`,
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
    );
  }
  const json = parseJson(await document.readText());
  assertSupportedFormat(json);
  const outline = parseValue(backupOutlineSchema, json, []);

  const progress = createProgress(countRecords(outline.cats), onProgress);
  for (const [catIndex, cat] of outline.cats.entries()) {
    for (const tableName of CAT_TABLE_NAMES) {
      const records = cat[tableName];
      // Each record is replaced by its parsed copy, which drops unknown keys: keys become column names in SQL.
      await progress.processBatches(records, (batch, startIndex) =>
        batch.forEach((record, offset) => {
          const index = startIndex + offset;
          records[index] = parseValue(CAT_RECORD_SCHEMAS[tableName], record, [
            'cats',
            catIndex,
            tableName,
            index,
          ]);
        }),
      );
    }
  }

  const backup = outline as Backup;
  assertConsistent(backup);
  return backup;
}
