import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { createTaskQueue, type EnqueueTask } from '../utils/taskQueue';
import { runInTransaction, type SqlConnection } from './connection';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { createReader, createTransaction, type Reader, type Transaction } from './statements';
import { findChangedTables, findReferencedTables, type TableName } from './tables';

export type Query<Result> = (reader: Reader) => Promise<Result>;

/** All calls share one queue, so a task that awaits another `read` or `write` deadlocks. */
export type Database = {
  read<Result>(query: Query<Result>): Promise<Result>;
  /** Runs `task` in one transaction and notifies subscribers after the commit. */
  write<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changedTables: ReadonlySet<TableName>) => void): Unsubscribe;
  /** Runs `query` now, and again after each commit that changes a table that it reads. */
  watch<Result>(query: Query<Result>, listener: (result: Promise<Result>) => void): Unsubscribe;
  /** Rebuilds the file without its free pages. */
  compact(): Promise<void>;
};

/** Android can remount the app in the same runtime, while a transaction of the earlier mount still runs. */
const queuesByConnection = new WeakMap<SqlConnection, EnqueueTask>();

/** Configures and migrates `connection`. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const enqueueTask = queuesByConnection.get(connection) ?? createTaskQueue();
  queuesByConnection.set(connection, enqueueTask);

  await enqueueTask(async () => {
    // secure_delete overwrites deleted rows, and the default rollback journal is removed at each commit.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection, MIGRATIONS);
  });

  const commits = createEmitter<ReadonlySet<TableName>>();

  return {
    subscribe: commits.subscribe,
    read: (query) => enqueueTask(() => query(createReader(connection))),
    compact: () => enqueueTask(() => connection.execAsync('VACUUM')),

    write: (task) =>
      enqueueTask(async () => {
        const changedTables = new Set<TableName>();
        const transaction = createTransaction(connection, (sql) =>
          findChangedTables(sql).forEach((tableName) => changedTables.add(tableName)),
        );
        const result = await runInTransaction(connection, () => task(transaction));
        if (changedTables.size > 0) commits.emit(changedTables);
        return result;
      }),

    watch(query, listener) {
      const queriedTables = new Set<TableName>();
      const reader = createReader(connection, (sql) =>
        findReferencedTables(sql).forEach((tableName) => queriedTables.add(tableName)),
      );
      const runQuery = () => listener(enqueueTask(() => query(reader)));
      runQuery();
      return commits.subscribe((changedTables) => {
        if ([...changedTables].some((tableName) => queriedTables.has(tableName))) runQuery();
      });
    },
  };
}
