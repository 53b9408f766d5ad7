import { getWeekRange, listDates, RECENT_WEEK_COUNT } from './dates';
import { getEntriesOnDate } from './entries';
import type { Diary, Food, FoodsById } from './types';

/** An entry's weight in the ranking halves every three weeks. */
const USAGE_HALF_LIFE_DAYS = 21;

/**
 * Orders the available foods of `categoryId` by how often and how recently they were logged in the
 * recent weeks. The foods of `commonFoodIds` that were not logged follow them.
 */
export function rankFoodsByUsage(
  diary: Diary,
  foodsById: FoodsById,
  categoryId: string,
  commonFoodIds: readonly string[],
): Food[] {
  const { startDate } = getWeekRange(diary.currentDate, RECENT_WEEK_COUNT);
  const scoresByFoodId = new Map(commonFoodIds.map((foodId) => [foodId, 0]));

  listDates({ startDate, endDate: diary.currentDate }).forEach((date, dayIndex) => {
    const weight = 2 ** (dayIndex / USAGE_HALF_LIFE_DAYS);
    for (const { foodId } of getEntriesOnDate(diary.entriesByMonth, date)) {
      if (foodId !== null) {
        scoresByFoodId.set(foodId, (scoresByFoodId.get(foodId) ?? 0) + weight);
      }
    }
  });

  return [...scoresByFoodId]
    .flatMap(([foodId, score]) => {
      const food = foodsById.get(foodId);
      return food?.categoryId === categoryId && !food.archived ? [{ food, score }] : [];
    })
    .sort((first, second) => second.score - first.score)
    .map(({ food }) => food);
}
