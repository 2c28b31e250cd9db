import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '../../src/database/connection';

type TestConnection = SqlConnection & {
  /** Called before each statement; throw from it to inject a failure. */
  onStatement: (sql: string, params: SqlValue[]) => void;
  close(): void;
};

/** Opens real SQLite behind expo-sqlite's API, with foreign keys off as expo-sqlite has them. */
export function openTestConnection(filePath = ':memory:'): TestConnection {
  const sqlite = new Database(filePath);
  sqlite.exec('PRAGMA foreign_keys = OFF');
  const connection: TestConnection = {
    onStatement: () => undefined,
    close: () => sqlite.close(),
    async execAsync(sql) {
      connection.onStatement(sql, []);
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      connection.onStatement(sql, params);
      return sqlite.run(sql, params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      connection.onStatement(sql, params);
      return sqlite.all(sql, params) as Row[];
    },
  };
  return connection;
}
