import { getFillRatio } from './categoryWeek';
import { getWeekRange, getWeekday, listDates } from './dates';
import { listCountedEntries } from './entries';
import { sumBy } from './numbers';
import { isCategoryVisible } from './targets';
import type { Category, DateRange, Diary, Entry, LocalDate } from './types';
import { getVariety, type Variety } from './variety';
import { getWeekProgress, type WeekProgress } from './weekProgress';

/** The selectable ranges, in calendar weeks that include the current one. */
export const CHART_WEEK_COUNTS = [1, 4, 12] as const;
export type ChartWeekCount = (typeof CHART_WEEK_COUNTS)[number];

const MIN_SCORE_WEEK_COUNT = 4;

export interface CategoryValue {
  category: Category;
  value: number;
}

export interface ServingsBar extends CategoryValue {
  /** The share of all servings in the range, as a whole number from 0 to 100. */
  percentage: number;
}

export interface FoodCounts {
  foodCount: number;
  /** In category order, without the categories whose count is 0. */
  categoryCounts: CategoryValue[];
}

export interface VarietyBar extends FoodCounts {
  range: DateRange;
}

export interface VarietySeries extends FoodCounts {
  /** The span of one bar. */
  interval: 'day' | 'week';
  bars: VarietyBar[];
  entriesWithoutFood: Entry[];
}

export interface ScorePoint extends WeekProgress {
  /** A whole number from 0 to 100; null when the week is not scored. */
  metPercentage: number | null;
}

function getPercentage(value: number, total: number): number {
  return Math.round(getFillRatio(value, total) * 100);
}

function listWeekRanges(range: DateRange): DateRange[] {
  return listDates(range)
    .filter((date) => getWeekday(date) === 1)
    .map((date) => getWeekRange(date));
}

/** Returns the days that the three charts read, which is the span of the score series. */
export function getChartDataRange(currentDate: LocalDate, weekCount: ChartWeekCount): DateRange {
  return getWeekRange(currentDate, Math.max(weekCount, MIN_SCORE_WEEK_COUNT));
}

/** Returns the shortest range that has entries, or undefined when none has. */
export function findShortestRangeWithEntries(diary: Diary): ChartWeekCount | undefined {
  return CHART_WEEK_COUNTS.find(
    (weekCount) => listCountedEntries(diary, getWeekRange(diary.currentDate, weekCount)).length > 0,
  );
}

/** Returns the servings of each visible category, and of each hidden or archived one with servings. */
export function getServingsSeries(diary: Diary, weekCount: ChartWeekCount): ServingsBar[] {
  const entries = listCountedEntries(diary, getWeekRange(diary.currentDate, weekCount));
  const totalServings = sumBy(entries, (entry) => entry.servings);
  return diary.categories
    .map((category) => {
      const value = sumBy(entries, (entry) => (entry.categoryId === category.id ? entry.servings : 0));
      return { category, value, percentage: getPercentage(value, totalServings) };
    })
    .filter(({ category, value }) => value > 0 || isCategoryVisible(category));
}

function countFoods(categories: readonly Category[], { categoryIdsByFoodId }: Variety): FoodCounts {
  const categoryIds = [...categoryIdsByFoodId.values()];
  return {
    foodCount: categoryIds.length,
    categoryCounts: categories
      .map((category) => ({ category, value: categoryIds.filter((id) => id === category.id).length }))
      .filter(({ value }) => value > 0),
  };
}

/** A food counts once in each bar in which it was logged, and once in the totals of the range. */
export function getVarietySeries(diary: Diary, weekCount: ChartWeekCount): VarietySeries {
  const range = getWeekRange(diary.currentDate, weekCount);
  const variety = getVariety(diary, range);
  const interval = weekCount === 1 ? 'day' : 'week';
  const barRanges =
    interval === 'day'
      ? listDates(range).map((date) => ({ startDate: date, endDate: date }))
      : listWeekRanges(range);

  return {
    ...countFoods(diary.categories, variety),
    interval,
    bars: barRanges.map((barRange) => ({
      range: barRange,
      ...countFoods(diary.categories, getVariety(diary, barRange)),
    })),
    entriesWithoutFood: variety.entriesWithoutFood,
  };
}

/** Returns one point for each week, oldest first, over at least `MIN_SCORE_WEEK_COUNT` weeks. */
export function getScoreSeries(diary: Diary, weekCount: ChartWeekCount): ScorePoint[] {
  return listWeekRanges(getChartDataRange(diary.currentDate, weekCount)).map(({ startDate }) => {
    const progress = getWeekProgress(diary, startDate);
    const { score } = progress;
    return { ...progress, metPercentage: score && getPercentage(score.metCount, score.totalCount) };
  });
}
