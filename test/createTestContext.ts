import { openDataContext } from '../src/shell/openDataContext';
import { createFakeStorageServices } from './fakes/storage';

/** Opens a migrated database for tests and benchmarks that call feature functions without screens. */
export async function createTestContext(databasePath?: string) {
  const services = createFakeStorageServices(databasePath);
  return { ...(await openDataContext(services)), ...services };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
