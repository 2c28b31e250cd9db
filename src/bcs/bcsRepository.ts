import type { Reader } from '../database/statements';
import type { BcsEntry } from './bcsEntry';

/** Lists entries newest first: by date, then by creation time. A `limit` of -1 lists all. */
export function listBcsEntries(reader: Reader, catId: string, limit = -1): Promise<BcsEntry[]> {
  return reader.getAll(
    'SELECT * FROM bcsEntries WHERE catId = ? ORDER BY date DESC, createdAt DESC, rowid DESC LIMIT ?',
    [catId, limit],
  );
}

export function getBcsEntry(reader: Reader, entryId: string): Promise<BcsEntry | null> {
  return reader.getFirst('SELECT * FROM bcsEntries WHERE id = ?', [entryId]);
}
