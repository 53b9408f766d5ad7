import { getLocalDateTime } from '../domain/timeZones';
import type { Clock } from './types';

export function createClock(getCurrentTime: () => Date, getTimeZone: () => string): Clock {
  return {
    getCurrentTime,
    getTimeZone,
    getCurrentDate: () => getLocalDateTime(getCurrentTime(), getTimeZone()).date,
  };
}
