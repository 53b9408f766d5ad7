import { addCalendarDays } from '../../src/domain/dates';
import type { BuiltInCategoryId, Entry } from '../../src/domain/types';
import { createEntry } from './records';

export const EXAMPLE_WEEK_START = '2027-01-11';

/** Servings from Monday to Thursday in the worked example of docs/progress-rules.md. */
export const EXAMPLE_SERVINGS = {
  vegetables: [3, 4, 3, 2],
  fruits: [2, 1, 3, 2],
  proteins: [2, 2, 1.5, 1],
  carbohydrates: [3, 3, 4, 3],
  legumes: [0, 0.5, 0, 0],
  'healthy-fats': [2, 2, 2, 2],
  'nuts-seeds': [1, 0, 0, 1],
  dairy: [2, 1, 2, 0.5],
} satisfies Partial<Record<BuiltInCategoryId, number[]>>;

/** Returns one entry for each value above 0 in `dailyServings`, on consecutive days from `startDate`. */
export function createDailyEntries(
  categoryId: string,
  dailyServings: readonly number[],
  startDate = EXAMPLE_WEEK_START,
): Entry[] {
  return dailyServings.flatMap((servings, dayIndex) =>
    servings > 0 ? [createEntry({ categoryId, servings, date: addCalendarDays(startDate, dayIndex) })] : [],
  );
}

export function createExampleWeekEntries(): Entry[] {
  return Object.entries(EXAMPLE_SERVINGS).flatMap(([categoryId, servings]) =>
    createDailyEntries(categoryId, servings),
  );
}
