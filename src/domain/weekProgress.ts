import { listCategoryWeeks, type CategoryWeek } from './categoryWeek';
import { DAYS_PER_WEEK, getWeekRange } from './dates';
import { getFirstStartDate, isCategoryVisible } from './targets';
import type { DateRange, Diary, LocalDate } from './types';

export interface WeekScore {
  metCount: number;
  meetsExpectedCount: number;
  /** At least 1. */
  totalCount: number;
}

export interface WeekProgress {
  range: DateRange;
  isCompleted: boolean;
  hasEntries: boolean;
  rows: CategoryWeek[];
  /** Null when the week has no entries, has no scored day or ended before onboarding. */
  score: WeekScore | null;
  /** The `belowExpected` row with the lowest share of its expected servings. */
  furthestBelowExpected: CategoryWeek | null;
}

function hasWeekRow(week: CategoryWeek): boolean {
  return isCategoryVisible(week.category)
    ? week.days.some((day) => day.isCounted)
    : week.scoredDayCount > 0 || week.totalServings > 0;
}

function isInTotal(row: CategoryWeek, isCompleted: boolean): boolean {
  const isPartialWeek = isCompleted && row.period === 'weekly' && row.scoredDayCount < DAYS_PER_WEEK;
  return isPartialWeek ? row.progressStatus === 'met' : row.progressStatus !== null;
}

function getScore(rows: readonly CategoryWeek[]): WeekScore | null {
  if (rows.length === 0) {
    return null;
  }
  return {
    metCount: rows.filter((row) => row.progressStatus === 'met').length,
    meetsExpectedCount: rows.filter((row) => row.progressStatus === 'meetsExpected').length,
    totalCount: rows.length,
  };
}

/** Returns the `belowExpected` rows, lowest share of the expected servings first; ties keep `sortOrder`. */
export function listRowsBelowExpected(rows: readonly CategoryWeek[]): CategoryWeek[] {
  // In a completed week, a small weekly target can be missed while `expectedServings` rounds down to 0.
  const getExpectedShare = (row: CategoryWeek) =>
    row.loggedServings / (row.expectedServings || row.targetServings);
  return rows
    .filter((row) => row.progressStatus === 'belowExpected')
    .sort((first, second) => getExpectedShare(first) - getExpectedShare(second));
}

/** Returns the progress of the Monday-to-Sunday week that contains `date`. */
export function getWeekProgress(diary: Diary, date: LocalDate): WeekProgress {
  const range = getWeekRange(date);
  const isCompleted = range.endDate < diary.currentDate;
  const rows = listCategoryWeeks(diary, date).filter(hasWeekRow);
  const hasEntries = rows.some((row) => row.totalServings > 0);
  const endedBeforeOnboarding =
    isCompleted && diary.categories.every((category) => range.endDate < getFirstStartDate(category));
  const scoredRows =
    hasEntries && !endedBeforeOnboarding ? rows.filter((row) => isInTotal(row, isCompleted)) : [];

  return {
    range,
    isCompleted,
    hasEntries,
    rows,
    score: getScore(scoredRows),
    furthestBelowExpected: listRowsBelowExpected(scoredRows)[0] ?? null,
  };
}
