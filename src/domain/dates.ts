import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { DateRange, LocalDate, YearMonth } from './types';

export const DAYS_PER_WEEK = 7;

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The number of calendar weeks that launch loads and that usage-based rankings read. */
export const RECENT_WEEK_COUNT = 12;

function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

function toInterval({ startDate, endDate }: DateRange) {
  return { start: parseISO(startDate), end: parseISO(endDate) };
}

export function isLocalDate(text: string): boolean {
  return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the number of calendar days from `startDate` to `endDate`; 0 when they are equal. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return getISODay(parseISO(date));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Returns `weekCount` whole calendar weeks, the last of which contains `date`. */
export function getWeekRange(date: LocalDate, weekCount = 1): DateRange {
  const weekStart = getWeekStart(date);
  return {
    startDate: addCalendarDays(weekStart, (1 - weekCount) * DAYS_PER_WEEK),
    endDate: addCalendarDays(weekStart, DAYS_PER_WEEK - 1),
  };
}

export function listDates(range: DateRange): LocalDate[] {
  return eachDayOfInterval(toInterval(range)).map(toLocalDate);
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function listMonths(range: DateRange): YearMonth[] {
  return eachMonthOfInterval(toInterval(range)).map((date) => getYearMonth(toLocalDate(date)));
}

export function assertLocalDate(date: string): void {
  if (!isLocalDate(date)) {
    throw new RangeError(`date ${date} is not a YYYY-MM-DD calendar date`);
  }
}

export function assertDateNotInFuture(date: LocalDate, currentDate: LocalDate): void {
  if (date > currentDate) {
    throw new RangeError(`date ${date} is after currentDate ${currentDate}`);
  }
}
