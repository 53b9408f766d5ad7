import { createClock } from '../../src/services/clock';
import type { Clock } from '../../src/services/types';

/** Thursday afternoon in UTC. */
const DEFAULT_TIME = '2027-01-14T17:30:00Z';

export interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  setTimeZone(timeZone: string): void;
}

/** Returns a clock that moves only when it is set. */
export function createFakeClock(initialTime = DEFAULT_TIME, initialTimeZone = 'UTC'): FakeClock {
  let currentTime = new Date(initialTime);
  let currentTimeZone = initialTimeZone;
  return {
    ...createClock(
      () => currentTime,
      () => currentTimeZone,
    ),
    setTime(isoTime) {
      currentTime = new Date(isoTime);
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
