import type { Reader } from '../database/statements';
import type { LocalDate } from '../utils/localDate';

export type Report = {
  id: string;
  catId: string;
  fromDate: LocalDate;
  toDate: LocalDate;
  createdDate: LocalDate;
  createdAt: string;
};

/** Lists reports newest first. */
export function listReports(reader: Reader, catId: string): Promise<Report[]> {
  return reader.getAll('SELECT * FROM reports WHERE catId = ? ORDER BY createdAt DESC, rowid DESC', [catId]);
}

export function getReport(reader: Reader, reportId: string): Promise<Report | null> {
  return reader.getFirst('SELECT * FROM reports WHERE id = ?', [reportId]);
}

/** Returns the date of the cat's first weigh-in, score or meal. */
export async function getFirstRecordDate(reader: Reader, catId: string): Promise<LocalDate | null> {
  const row = await reader.getFirst<{ date: LocalDate | null }>(
    `SELECT min(date) AS date FROM (
       SELECT min(date) AS date FROM weightEntries WHERE catId = ?
       UNION ALL SELECT min(date) FROM bcsEntries WHERE catId = ?
       UNION ALL SELECT min(date) FROM meals WHERE catId = ?
     )`,
    [catId, catId, catId],
  );
  return row?.date ?? null;
}
