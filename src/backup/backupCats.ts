import { CAT_TABLE_NAMES, type BackupCat, type CatTableName } from './backupFormat';

export function countRecords(cats: readonly Record<CatTableName, unknown[]>[]): number {
  return cats
    .flatMap((cat) => CAT_TABLE_NAMES.map((tableName) => cat[tableName].length))
    .reduce((sum, count) => sum + count, 0);
}

export function listPhotoFiles({ profile, bcsEntries }: BackupCat): string[] {
  return [profile, ...bcsEntries].flatMap(({ photoFile }) => photoFile ?? []);
}

/** Returns `cat` with each photo reference replaced by `mapFileName`. */
export function mapPhotoFiles(cat: BackupCat, mapFileName: (fileName: string) => string | null): BackupCat {
  function mapRecord<Row extends { photoFile: string | null }>(record: Row): Row {
    return { ...record, photoFile: record.photoFile && mapFileName(record.photoFile) };
  }
  return { ...cat, profile: mapRecord(cat.profile), bcsEntries: cat.bcsEntries.map(mapRecord) };
}
