import type { SqlConnection, SqlValue } from './connection';
import type { TableName } from './tables';

type Row = Record<string, SqlValue | boolean>;

export type Reader = {
  getAll<Result>(sql: string, params?: SqlValue[]): Promise<Result[]>;
  getFirst<Result>(sql: string, params?: SqlValue[]): Promise<Result | null>;
};

export type Transaction = Reader & {
  /** Resolves to the number of changed rows. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  /** Inserts `rows` in batches. The keys of the first row are the column names. */
  insertRows(tableName: TableName, rows: readonly Row[]): Promise<void>;
  /** Sets the columns named by the keys of `values`. Throws if no row has `id`. */
  updateRow(tableName: TableName, id: string, values: Row): Promise<void>;
};

/** Keeps a batch of the widest table below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_ROW_COUNT = 500;

function toSqlValue(value: Row[string] = null): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

export function createReader(connection: SqlConnection, onQuery?: (sql: string) => void): Reader {
  function getAll<Result>(sql: string, params: SqlValue[] = []) {
    onQuery?.(sql);
    return connection.getAllAsync<Result>(sql, params);
  }
  async function getFirst<Result>(sql: string, params?: SqlValue[]) {
    const rows = await getAll<Result>(sql, params);
    return rows[0] ?? null;
  }
  return { getAll, getFirst };
}

export function createTransaction(connection: SqlConnection, onChange: (sql: string) => void): Transaction {
  async function run(sql: string, params: SqlValue[] = []) {
    const { changes } = await connection.runAsync(sql, params);
    if (changes > 0) onChange(sql);
    return changes;
  }

  async function insertRows(tableName: TableName, rows: readonly Row[]) {
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join()})`;
    for (let start = 0; start < rows.length; start += INSERT_BATCH_ROW_COUNT) {
      const batch = rows.slice(start, start + INSERT_BATCH_ROW_COUNT);
      await run(
        `INSERT INTO ${tableName} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
        batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
      );
    }
  }

  async function updateRow(tableName: TableName, id: string, values: Row) {
    const assignments = Object.keys(values).map((column) => `${column} = ?`);
    const params = [...Object.values(values).map((value) => toSqlValue(value)), id];
    const changeCount = await run(`UPDATE ${tableName} SET ${assignments.join()} WHERE id = ?`, params);
    if (changeCount === 0) throw new Error(`Table ${tableName} has no row with id ${id}.`);
  }

  return { ...createReader(connection), run, insertRows, updateRow };
}
