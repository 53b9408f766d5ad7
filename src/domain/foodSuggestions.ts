import { addCalendarDays, countDaysBetween } from './dates';
import { getEntriesOnDate, spliceEntries } from './entries';
import { rankFoodsByUsage } from './foodUsage';
import { isCategoryVisible } from './targets';
import type { Category, Diary, Food, FoodsById } from './types';
import { getVariety } from './variety';
import { getWeekProgress, listRowsBelowExpected } from './weekProgress';

/** A food logged within this many days before the current date is not suggested. */
export const SUGGESTION_EXCLUSION_DAYS = 14;
export const MAX_SUGGESTION_COUNT = 10;

const ROTATION_START_DATE = '2024-01-01';

export interface FoodSuggestion {
  food: Food;
  category: Category;
}

export interface SuggestionOptions {
  /** Lists of food ids, preferred list first, that follow the user's history. Each list rotates daily. */
  fallbackFoodIdLists: readonly (readonly string[])[];
  /** Limits the suggestions to one category, which may be hidden. Defaults to every visible category but water. */
  categoryId?: string;
}

/** Removes the entries of the current date, so that logging does not change a result during the day. */
function getDiaryAtDayStart(diary: Diary): Diary {
  const { entriesByMonth, currentDate } = diary;
  const changedMonths = spliceEntries(entriesByMonth, getEntriesOnDate(entriesByMonth, currentDate), []);
  return { ...diary, entriesByMonth: { ...entriesByMonth, ...changedMonths } };
}

function rotateItems<Item>(items: readonly Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** Returns every category: those below expected at the start of the day, furthest first, then the rest. */
export function sortCategoriesByShortfall(diary: Diary): Category[] {
  const { rows } = getWeekProgress(getDiaryAtDayStart(diary), diary.currentDate);
  const belowExpectedCategories = listRowsBelowExpected(rows).map((row) => row.category);
  return [...new Set([...belowExpectedCategories, ...diary.categories])];
}

/**
 * Suggests foods that were not logged lately, taking one from each category in turn. Within a
 * category, foods that the user logged earlier come first, most used first.
 */
export function suggestFoods(
  diary: Diary,
  foodsById: FoodsById,
  { fallbackFoodIdLists, categoryId }: SuggestionOptions,
): FoodSuggestion[] {
  const pastDiary = getDiaryAtDayStart(diary);
  const dayIndex = countDaysBetween(ROTATION_START_DATE, diary.currentDate);
  const recentFoodIds = getVariety(pastDiary, {
    startDate: addCalendarDays(diary.currentDate, -SUGGESTION_EXCLUSION_DAYS),
    endDate: diary.currentDate,
  }).categoryIdsByFoodId;

  function listCandidates(category: Category): Food[] {
    const fallbackFoodIds = fallbackFoodIdLists.flatMap((foodIds) =>
      rotateItems(
        foodIds.filter((foodId) => foodsById.get(foodId)?.categoryId === category.id),
        dayIndex,
      ),
    );
    return rankFoodsByUsage(pastDiary, foodsById, category.id, fallbackFoodIds).filter(
      (food) => !recentFoodIds.has(food.id),
    );
  }

  return sortCategoriesByShortfall(diary)
    .filter((category) =>
      categoryId ? category.id === categoryId : isCategoryVisible(category) && category.id !== 'water',
    )
    .flatMap((category) => listCandidates(category).map((food, rank) => ({ food, category, rank })))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ food, category }) => ({ food, category }));
}
