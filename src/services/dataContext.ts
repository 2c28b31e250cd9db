import type { Database } from '../database/database';
import type { Preferences } from '../preferences/preferences';
import type { Services } from './services';

/** What feature functions need to read and write the owner's data. */
export type DataContext = Pick<Services, 'clock' | 'createId' | 'files' | 'locale'> & {
  database: Database;
  preferences: Preferences;
};
