import { runInTransaction, type SqlConnection } from './connection';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}.`);
  }
}

/** Applies the pending `migrations` in one transaction. The element at index 0 produces version 1. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
