import {
  getFillRatio,
  getRemainingServings,
  isTargetMet,
  listCategoryWeeks,
  type CategoryDay,
  type CategoryWeek,
} from './categoryWeek';
import { getWeekRange, listDates } from './dates';
import { sumBy } from './numbers';
import { isCategoryVisible } from './targets';
import type { Category, Diary, LocalDate, Period } from './types';

/** One row of Today. Every field but `category` is a primitive, so rows can be compared shallowly. */
export interface CategoryProgress {
  category: Category;
  period: Period;
  /** The day's servings for a daily period, the whole week's for a weekly one. */
  servings: number;
  dayServings: number;
  target: number;
  remainingServings: number;
  fillRatio: number;
  /** Null unless the period is weekly and the week is the current one. */
  expectedServings: number | null;
  isListed: boolean;
  isScored: boolean;
  isMet: boolean;
  isBelowExpected: boolean;
}

export interface DayCompletion {
  date: LocalDate;
  /** Mean fill ratio of the day's scored categories, from 0 to 1. */
  completionRatio: number;
}

export interface DayProgress {
  rows: CategoryProgress[];
  scoredRows: CategoryProgress[];
  metCount: number;
  unmetDailyRows: CategoryProgress[];
  belowExpectedWeeklyRows: CategoryProgress[];
  /** The seven days of the week, Monday first. */
  weekCompletion: DayCompletion[];
}

function toCategoryProgress(week: CategoryWeek, day: CategoryDay, currentDate: LocalDate): CategoryProgress {
  const { category, period } = week;
  const isWeekly = period === 'weekly';
  const isCurrentWeek = week.days.some(({ date }) => date === currentDate);
  const servings = isWeekly ? week.totalServings : day.servings;
  return {
    category,
    period,
    servings,
    dayServings: day.servings,
    target: day.target,
    remainingServings: getRemainingServings(servings, day.target),
    fillRatio: getFillRatio(servings, day.target),
    expectedServings: isWeekly && isCurrentWeek ? week.expectedServings : null,
    isListed: isCategoryVisible(category) || day.isScored || day.servings > 0,
    isScored: day.isScored,
    isMet: isTargetMet(servings, day.target),
    isBelowExpected: isWeekly && week.progressStatus === 'belowExpected',
  };
}

function listProgressOnDate(weeks: readonly CategoryWeek[], date: LocalDate, currentDate: LocalDate) {
  return weeks.flatMap((week) =>
    week.days.filter((day) => day.date === date).map((day) => toCategoryProgress(week, day, currentDate)),
  );
}

/** Averages the daily categories, or the weekly ones when no daily category is scored on `date`. */
function getCompletionRatio(weeks: readonly CategoryWeek[], date: LocalDate): number {
  const listScoredDays = (period: Period) =>
    weeks
      .filter((week) => week.period === period)
      .flatMap((week) => week.days.filter((day) => day.date === date && day.isScored));
  const dailyDays = listScoredDays('daily');
  const days = dailyDays.length > 0 ? dailyDays : listScoredDays('weekly');
  return days.length > 0 ? sumBy(days, (day) => day.fillRatio) / days.length : 0;
}

/** Returns the progress of one category on `date`, whether or not the day lists it. */
export function getCategoryProgress(
  diary: Diary,
  categoryId: string,
  date: LocalDate,
): CategoryProgress | undefined {
  const categories = diary.categories.filter((category) => category.id === categoryId);
  return listProgressOnDate(listCategoryWeeks({ ...diary, categories }, date), date, diary.currentDate)[0];
}

export function getDayProgress(diary: Diary, date: LocalDate): DayProgress {
  const weeks = listCategoryWeeks(diary, date);
  const rows = listProgressOnDate(weeks, date, diary.currentDate).filter((row) => row.isListed);
  const scoredRows = rows.filter((row) => row.isScored);
  return {
    rows,
    scoredRows,
    metCount: scoredRows.filter((row) => row.isMet).length,
    unmetDailyRows: scoredRows.filter((row) => row.period === 'daily' && !row.isMet),
    belowExpectedWeeklyRows: scoredRows.filter((row) => row.isBelowExpected),
    weekCompletion: listDates(getWeekRange(date)).map((dayDate) => ({
      date: dayDate,
      completionRatio: getCompletionRatio(weeks, dayDate),
    })),
  };
}
