import { createDailySeed } from '../../dev/scenarios/scenarios';
import { seedCat } from '../../dev/scenarios/seedCat';
import { deleteOwnerRecords } from '../../src/backup/deleteAllData';
import { createTestContext } from '../createTestContext';

/** A child process: deletes and inserts records in the database at `databasePath`, and is killed before it commits. */
async function writeUntilKilled(databasePath: string) {
  const context = await createTestContext(databasePath);
  // A small cache makes SQLite write uncommitted pages to the file.
  await context.connection.execAsync('PRAGMA cache_size = 2');
  await context.database.write(async (transaction) => {
    await deleteOwnerRecords(transaction);
    const database = { ...context.database, write: (task) => task(transaction) };
    await seedCat({ ...context, database }, createDailySeed('2027-01-10', 500));
    process.kill(process.pid, 'SIGKILL');
  });
}

void writeUntilKilled(process.argv[2]);
