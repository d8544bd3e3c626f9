import { runInThisContext } from 'node:vm';

// A test file gets a copy of `process`, whose TZ the engine never sees.
const { env } = runInThisContext('process');
const { timeZone: usual } = new Intl.DateTimeFormat().resolvedOptions();

/** Moves the device to a zone until the test ends. */
export function setTimeZone(zone) {
  env.TZ = zone;
}

afterEach(() => setTimeZone(usual));
