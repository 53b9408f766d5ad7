import type { LocalDate } from './types';

/** Wall-clock date and 24-hour `HH:mm` time in one time zone. */
export interface LocalDateTime {
  date: LocalDate;
  time: string;
}

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Takes `timeZone` explicitly because `Date` on Hermes keeps the launch zone until the app restarts. */
export function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}
