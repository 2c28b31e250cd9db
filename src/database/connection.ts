export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
};

/** Runs `task` between BEGIN and COMMIT, and rolls back if it or the commit fails. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after errors such as SQLITE_FULL; ROLLBACK then fails and would mask `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
