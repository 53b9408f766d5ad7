import type { LocalDate } from './types';

/** Wall-clock date and 24-hour `HH:mm` time in one time zone. */
export interface LocalDateTime {
  date: LocalDate;
  time: string;
}

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    // Hermes rejects some names that the system reports, such as Asia/Kolkata on iOS. Its default is the device's zone.
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Takes `timeZone` explicitly because `Date` on Hermes keeps the launch zone until the app restarts. */
export function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}
