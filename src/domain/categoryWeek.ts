import { DAYS_PER_WEEK, getWeekRange, listDates } from './dates';
import { getEntriesOnDate } from './entries';
import { sumBy } from './numbers';
import { getFirstStartDate, getTargetOnDate } from './targets';
import type { Category, Diary, Entry, LocalDate, Period } from './types';

export type ProgressStatus = 'met' | 'meetsExpected' | 'belowExpected';

/** One cell of the week grid. */
export interface CategoryDay {
  date: LocalDate;
  servings: number;
  /** The target in effect on `date`, per the category's period in that week. */
  target: number;
  /** True for the current date, and for earlier dates since the first target version or with an entry. */
  isCounted: boolean;
  /** True for a counted day whose target is above 0. */
  isScored: boolean;
  /** True when the period is daily and the day's servings reach its target. */
  isMet: boolean;
  /** Share of the day's part of the target, capped at 1; 0 when the day is not scored. */
  fillRatio: number;
}

/** One row of the week grid. */
export interface CategoryWeek {
  category: Category;
  period: Period;
  /** Monday first. */
  days: CategoryDay[];
  scoredDayCount: number;
  /** All servings of the week, including those on days without a goal. */
  totalServings: number;
  loggedServings: number;
  targetServings: number;
  expectedServings: number;
  remainingServings: number;
  /** Null when no day is scored. */
  progressStatus: ProgressStatus | null;
}

/** Returns `servings` ÷ `target` capped at 1, and 0 for a target of 0. */
export function getFillRatio(servings: number, target: number): number {
  return target > 0 ? Math.min(servings / target, 1) : 0;
}

export function isTargetMet(servings: number, target: number): boolean {
  return target > 0 && servings >= target;
}

export function getRemainingServings(servings: number, target: number): number {
  return Math.max(target - servings, 0);
}

function sumServingsByCategory(entries: readonly Entry[]): Map<string, number> {
  const servingsByCategory = new Map<string, number>();
  for (const { categoryId, servings } of entries) {
    servingsByCategory.set(categoryId, (servingsByCategory.get(categoryId) ?? 0) + servings);
  }
  return servingsByCategory;
}

function getCategoryDay(
  category: Category,
  date: LocalDate,
  servings: number,
  currentDate: LocalDate,
): CategoryDay {
  const { period, target } = getTargetOnDate(category, date);
  const isCounted =
    date === currentDate || (date < currentDate && (date >= getFirstStartDate(category) || servings > 0));
  const isScored = isCounted && target > 0;
  const dayTarget = period === 'daily' ? target : target / DAYS_PER_WEEK;
  return {
    date,
    servings,
    target,
    isCounted,
    isScored,
    isMet: period === 'daily' && isTargetMet(servings, target),
    fillRatio: getFillRatio(servings, dayTarget),
  };
}

function getCategoryWeek(
  category: Category,
  days: CategoryDay[],
  weekStart: LocalDate,
  currentDate: LocalDate,
): CategoryWeek {
  const { period, target } = getTargetOnDate(category, weekStart);
  const scoredDays = days.filter((day) => day.isScored);
  const elapsedDays = scoredDays.filter((day) => day.date < currentDate);
  const totalServings = sumBy(days, (day) => day.servings);

  const isDaily = period === 'daily';
  const loggedServings = isDaily ? sumBy(scoredDays, (day) => day.servings) : totalServings;
  const targetServings = isDaily ? sumBy(scoredDays, (day) => day.target) : target;
  const expectedServings = isDaily
    ? sumBy(elapsedDays, (day) => day.target)
    : Math.floor((target * elapsedDays.length) / DAYS_PER_WEEK);

  function getProgressStatus(): ProgressStatus | null {
    if (scoredDays.length === 0) {
      return null;
    }
    if (isTargetMet(loggedServings, targetServings)) {
      return 'met';
    }
    const isCurrentWeek = days.some((day) => day.date === currentDate);
    return isCurrentWeek && loggedServings >= expectedServings ? 'meetsExpected' : 'belowExpected';
  }

  return {
    category,
    period,
    days,
    scoredDayCount: scoredDays.length,
    totalServings,
    loggedServings,
    targetServings,
    expectedServings,
    remainingServings: getRemainingServings(loggedServings, targetServings),
    progressStatus: getProgressStatus(),
  };
}

/** Returns the week that contains `date` for every category. Entries after `currentDate` are left out. */
export function listCategoryWeeks(diary: Diary, date: LocalDate): CategoryWeek[] {
  const { categories, entriesByMonth, currentDate } = diary;
  const weekRange = getWeekRange(date);
  const dailyTotals = listDates(weekRange).map((dayDate) => ({
    dayDate,
    servingsByCategory: sumServingsByCategory(
      dayDate > currentDate ? [] : getEntriesOnDate(entriesByMonth, dayDate),
    ),
  }));

  return categories.map((category) => {
    const days = dailyTotals.map(({ dayDate, servingsByCategory }) =>
      getCategoryDay(category, dayDate, servingsByCategory.get(category.id) ?? 0, currentDate),
    );
    return getCategoryWeek(category, days, weekRange.startDate, currentDate);
  });
}
