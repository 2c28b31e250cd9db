import { listCats } from '../cats/catRepository';
import type { Reader } from '../database/statements';
import { getFood } from '../foods/foodRepository';
import type { DataContext } from '../services/dataContext';
import type { FileStorage } from '../services/fileStorage';
import { toLocalDate } from '../utils/localDate';
import { listPhotoFiles, mapPhotoFiles } from './backupCats';
import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  CAT_RECORD_SCHEMAS,
  CAT_TABLE_NAMES,
  MAX_BACKUP_BYTES,
  type Backup,
  type BackupCat,
  type CatRecords,
  type CatTableName,
} from './backupFormat';
import { readSettings } from './backupSettings';
import { createProgress, PHOTO_WORK, type Progress, type ProgressListener } from './progress';

/** Index order, so that a restore reproduces the order of records with equal sort keys. */
const SORT_COLUMNS: Record<CatTableName, string> = {
  weightEntries: 'date, createdAt, rowid',
  dailyTargets: 'date',
  goalChanges: 'date',
  lifeStageNotices: 'catId',
  bcsEntries: 'date, createdAt, rowid',
  meals: 'date, time, rowid',
};

type Options = { includePhotos: boolean; onProgress?: ProgressListener };
type ExportResult = { status: 'written'; fileName: string } | { status: 'tooLarge' };

async function countWork(reader: Reader, photoCount: number): Promise<number> {
  const counts = CAT_TABLE_NAMES.map((tableName) => `(SELECT count(*) FROM ${tableName})`);
  const row = await reader.getFirst<{ recordCount: number }>(`SELECT ${counts.join(' + ')} AS recordCount`);
  return (row?.recordCount ?? 0) + photoCount * PHOTO_WORK;
}

async function readCats(reader: Reader, progress: Progress): Promise<BackupCat[]> {
  const cats: BackupCat[] = [];
  for (const profile of await listCats(reader)) {
    const records: Record<string, unknown[]> = {};
    for (const tableName of CAT_TABLE_NAMES) {
      const columns = Object.keys(CAT_RECORD_SCHEMAS[tableName].shape).join();
      const rows = await reader.getAll(
        `SELECT ${columns} FROM ${tableName} WHERE catId = ? ORDER BY ${SORT_COLUMNS[tableName]}`,
        [profile.id],
      );
      records[tableName] = rows;
      await progress.addWork(rows.length);
    }
    cats.push({ profile, ...(records as CatRecords) });
  }
  return cats;
}

/** Includes the built-in foods that meals refer to, because a later catalog may not have them. */
async function readFoods(reader: Reader): Promise<Backup['foods']> {
  const rows = await reader.getAll<{ id: string }>(
    "SELECT id FROM foods WHERE source <> 'builtin' OR EXISTS (SELECT 1 FROM meals WHERE foodId = foods.id) ORDER BY id",
  );
  const foods = await Promise.all(rows.map(({ id }) => getFood(reader, id)));
  return foods.filter((food) => food !== null);
}

function measureBase64Bytes(files: FileStorage, fileNames: readonly string[]): number {
  return fileNames.reduce((sum, fileName) => sum + ((files.getSize('photos', fileName) ?? 0) * 4) / 3, 0);
}

/** Returns null if the photos alone exceed the size limit. */
function readBackup(
  { database, files, preferences, clock }: DataContext,
  { includePhotos, onProgress }: Options,
): Promise<Backup | null> {
  return database.read(async (reader) => {
    const availablePhotos = new Set(includePhotos ? files.list('photos') : []);
    const progress = createProgress(await countWork(reader, availablePhotos.size), onProgress);
    const cats = (await readCats(reader, progress)).map((cat) =>
      mapPhotoFiles(cat, (fileName) => (availablePhotos.has(fileName) ? fileName : null)),
    );

    const photoFiles = [...new Set(cats.flatMap(listPhotoFiles))];
    if (measureBase64Bytes(files, photoFiles) > MAX_BACKUP_BYTES) return null;
    const photos = [];
    for (const fileName of photoFiles) {
      photos.push({ fileName, base64: await files.read('photos', fileName, 'base64') });
      await progress.addWork(PHOTO_WORK);
    }

    return {
      app: BACKUP_APP_ID,
      formatVersion: BACKUP_FORMAT_VERSION,
      exportedAt: clock.now().toISOString(),
      settings: readSettings(preferences),
      foods: await readFoods(reader),
      cats,
      photos,
    };
  });
}

/** Writes the backup to the `exports` directory, unless a restore would refuse it for its size. */
export async function exportBackup(context: DataContext, options: Options): Promise<ExportResult> {
  const { files, clock } = context;
  const backup = await readBackup(context, options);
  if (!backup) return { status: 'tooLarge' };

  const fileName = `Tabbyweight-backup-${toLocalDate(clock.now())}.json`;
  await files.write('exports', fileName, JSON.stringify(backup), 'utf8');
  if ((files.getSize('exports', fileName) ?? 0) <= MAX_BACKUP_BYTES) return { status: 'written', fileName };
  files.remove('exports', fileName);
  return { status: 'tooLarge' };
}
