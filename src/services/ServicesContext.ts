import { createRequiredContext } from '../utils/createRequiredContext';
import type { DataContext } from './dataContext';
import type { Services } from './services';

/** The injected services, with the database and the preferences opened. */
export type AppServices = Services & DataContext;

export const [ServicesProvider, useServices] = createRequiredContext<AppServices>('Services');
