import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../../database/connection';

/**
 * Returns a function that opens the database once. On Android, a second handle shares the native
 * connection, which closes when the first handle is garbage-collected (https://github.com/expo/expo/issues/48999).
 */
export function createConnectionOpener(): () => Promise<SqlConnection> {
  let connection: Promise<SqlConnection> | null = null;
  return () => {
    connection ??= openDatabaseAsync('tabbyweight.db').catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  };
}
