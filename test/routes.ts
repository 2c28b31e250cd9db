import { readdirSync } from 'node:fs';

/** The path of each route in app/, so that a new route is tested without a change to the tests. */
export const ROUTE_PATHS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx') && !/_layout|\+not-found/.test(fileName))
  .map((fileName) => `/${fileName.replace(/^\(tabs\)\/|index\.tsx$|\.tsx$/g, '')}`);
