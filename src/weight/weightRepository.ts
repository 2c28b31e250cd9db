import type { Reader } from '../database/statements';
import type { LocalDate } from '../utils/localDate';
import type { WeightEntry } from './weightEntry';

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, rowid DESC';

/** Lists entries newest first: by date, then by creation time. A `limit` of -1 lists all. */
export function listWeightEntries(reader: Reader, catId: string, limit = -1): Promise<WeightEntry[]> {
  return reader.getAll(`SELECT * FROM weightEntries WHERE catId = ? ${NEWEST_FIRST} LIMIT ?`, [catId, limit]);
}

/** Every cat has at least one entry. */
export async function getLatestWeightEntry(reader: Reader, catId: string): Promise<WeightEntry> {
  const [entry] = await listWeightEntries(reader, catId, 1);
  if (!entry) throw new Error(`No weight entry has catId ${catId}.`);
  return entry;
}

export function getWeightEntry(reader: Reader, entryId: string): Promise<WeightEntry | null> {
  return reader.getFirst('SELECT * FROM weightEntries WHERE id = ?', [entryId]);
}

export async function getFirstWeightDate(reader: Reader, catId: string): Promise<LocalDate | null> {
  const row = await reader.getFirst<{ date: LocalDate | null }>(
    'SELECT min(date) AS date FROM weightEntries WHERE catId = ?',
    [catId],
  );
  return row?.date ?? null;
}

/** Returns the entries on either side of a new entry on `date`, or of `editedEntry` moved to `date`. */
export async function getAdjacentWeightEntries(
  reader: Reader,
  catId: string,
  date: LocalDate,
  editedEntry: WeightEntry | null,
) {
  const selectOthers = 'SELECT * FROM weightEntries WHERE catId = ? AND id IS NOT ?';
  // "~" sorts after every ISO timestamp, so a new entry follows all others on its date.
  const params = [catId, editedEntry?.id ?? null, date, editedEntry?.createdAt ?? '~'];
  return {
    previous: await reader.getFirst<WeightEntry>(
      `${selectOthers} AND (date, createdAt) <= (?, ?) ${NEWEST_FIRST} LIMIT 1`,
      params,
    ),
    next: await reader.getFirst<WeightEntry>(
      `${selectOthers} AND (date, createdAt) > (?, ?) ORDER BY date, createdAt LIMIT 1`,
      params,
    ),
  };
}
