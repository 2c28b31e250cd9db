import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process.env`. Only an assignment to the real one resets V8's time zone. */
const realEnvironment = runInThisContext('process.env');
const initialTimeZone = realEnvironment.TZ;

/** Changes the time zone of the process to the IANA zone `timeZone`. Call `resetTimeZone` in `afterEach`. */
export function setTimeZone(timeZone: string): void {
  realEnvironment.TZ = timeZone;
  const actualTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actualTimeZone !== timeZone) throw new Error(`Expected time zone ${timeZone}, got ${actualTimeZone}.`);
}

export function resetTimeZone(): void {
  if (initialTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = initialTimeZone;
}
