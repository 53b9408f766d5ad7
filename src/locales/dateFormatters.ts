import { addCalendarDays } from '../domain/dates';
import type { DateRange, LocalDate } from '../domain/types';

/** Any Monday; weekday names are formatted from its week. */
const REFERENCE_MONDAY = '2024-01-01';

export interface DateFormatOptions {
  /** BCP 47 tag of the interface language and the device's region. */
  localeTag: string;
  /** Null when the device does not report it; the locale then decides. */
  uses24hourClock: boolean | null;
  /** Dates in any other year are formatted with their year. */
  currentYear: string;
}

export type DateFormatters = ReturnType<typeof createDateFormatters>;

export function createDateFormatters({ localeTag, uses24hourClock, currentYear }: DateFormatOptions) {
  // Constructing an Intl.DateTimeFormat is slow on Hermes.
  const formattersByOptions = new Map<string, Intl.DateTimeFormat>();

  /** `new Date('YYYY-MM-DD')` is midnight UTC, so every formatter uses UTC. */
  function formatInstant(isoText: string, options: Intl.DateTimeFormatOptions): string {
    const optionsKey = JSON.stringify(options);
    const formatter =
      formattersByOptions.get(optionsKey) ??
      new Intl.DateTimeFormat(localeTag, { calendar: 'gregory', timeZone: 'UTC', ...options });
    formattersByOptions.set(optionsKey, formatter);
    return formatter.format(new Date(isoText));
  }

  function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
    return formatInstant(date, date.startsWith(currentYear) ? options : { ...options, year: 'numeric' });
  }

  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  };

  /** "Jan 14" */
  const formatShortDate = (date: LocalDate) => formatDate(date, { day: 'numeric', month: 'short' });

  /** "January 14" */
  const formatMonthDay = (date: LocalDate) => formatDate(date, { day: 'numeric', month: 'long' });

  /** "14" */
  const formatDayOfMonth = (date: LocalDate) => String(Number(date.slice(8)));

  return {
    formatShortDate,
    formatMonthDay,
    formatDayOfMonth,

    /** "Thursday, January 14" */
    formatLongDate: (date: LocalDate) => formatDate(date, { weekday: 'long', day: 'numeric', month: 'long' }),

    /** "Dec 21", without the year, for which an axis has no room. */
    formatAxisDate: (date: LocalDate) => formatInstant(date, { day: 'numeric', month: 'short' }),

    /** Takes 1 for Monday through 7 for Sunday. */
    formatWeekday: (weekday: number, width: 'narrow' | 'short' | 'long') =>
      formatInstant(addCalendarDays(REFERENCE_MONDAY, weekday - 1), { weekday: width }),

    /** "January 11 – 17", "11 – 17 de enero" or "Jan 25 – Feb 7". Hermes has no `formatRange`. */
    formatDateRange({ startDate, endDate }: DateRange): string {
      if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
        return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
      }
      const endDay = formatDayOfMonth(endDate);
      return formatMonthDay(endDate).replace(endDay, `${formatDayOfMonth(startDate)} – ${endDay}`);
    },

    /** Formats an `HH:mm` wall-clock time. */
    formatTime: (time: string) => formatInstant(`${REFERENCE_MONDAY}T${time}:00Z`, timeOptions),
  };
}
