import { runInThisContext } from 'node:vm';

// Date follows TZ in the host's process.env, of which a Jest test receives only a copy.
const hostEnvironment = runInThisContext('process.env');
const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the local time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(INITIAL_TIME_ZONE));
