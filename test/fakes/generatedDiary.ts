import { catalogFoods } from '../../src/content/foodCatalog';
import { addCalendarDays, listDates } from '../../src/domain/dates';
import type { Entry, LocalDate, Meal } from '../../src/domain/types';

export interface GeneratedEntryOptions {
  endDate: LocalDate;
  dayCount: number;
  entriesPerDay: number;
  seed: number;
  /** Each element is equally likely. Defaults to the visible built-ins, weighted like their targets. */
  categoryIds?: readonly string[];
  /** Defaults to the catalog. The entries of a category without a key have no food. */
  foodIdsByCategory?: Readonly<Record<string, readonly string[]>>;
}

const DEFAULT_CATEGORY_IDS = Object.entries({
  vegetables: 6,
  fruits: 4,
  proteins: 3,
  carbohydrates: 6,
  legumes: 1,
  'healthy-fats': 4,
  'nuts-seeds': 1,
  dairy: 4,
}).flatMap(([categoryId, weight]) => Array<string>(weight).fill(categoryId));

const SERVINGS_VALUES = [0.5, 0.5, 1, 1, 1, 1, 1, 1, 1.5, 2];
const NAMED_ENTRY_RATIO = 0.7;
const FIRST_MINUTE_OF_DAY = 7 * 60;
const LOGGING_MINUTE_COUNT = 15 * 60;

/** Returns a linear congruential generator of numbers from 0 up to, but not including, 1. */
function createRandomGenerator(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function groupCatalogFoodIds(): Record<string, string[]> {
  const foodIdsByCategory: Record<string, string[]> = {};
  for (const { id, categoryId } of catalogFoods) {
    (foodIdsByCategory[categoryId] ??= []).push(id);
  }
  return foodIdsByCategory;
}

function getItemAtRatio<Item>(items: readonly Item[], ratio: number): Item {
  const item = items[Math.floor(ratio * items.length)];
  if (item === undefined) {
    throw new RangeError(`ratio ${ratio} selects none of ${items.length} items`);
  }
  return item;
}

function getMealAtHour(hour: number): Meal {
  if (hour < 11) {
    return 'breakfast';
  }
  if (hour < 16) {
    return 'lunch';
  }
  return hour < 18 ? 'snack' : 'dinner';
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Returns `entriesPerDay` entries for each of `dayCount` days, oldest first. Equal options give equal entries. */
export function generateEntries({
  endDate,
  dayCount,
  entriesPerDay,
  seed,
  categoryIds = DEFAULT_CATEGORY_IDS,
  foodIdsByCategory = groupCatalogFoodIds(),
}: GeneratedEntryOptions): Entry[] {
  const getRandom = createRandomGenerator(seed);
  const idPrefix = `${(seed >>> 0).toString(16).padStart(8, '0')}-0000-4000-9000`;
  const dates = dayCount > 0 ? listDates({ startDate: addCalendarDays(endDate, 1 - dayCount), endDate }) : [];

  return dates.flatMap((date, dayIndex) =>
    Array.from({ length: entriesPerDay }, (_, entryIndex): Entry => {
      const categoryId = getItemAtRatio(categoryIds, getRandom());
      const foodIds = foodIdsByCategory[categoryId] ?? [];
      const isNamed = foodIds.length > 0 && getRandom() < NAMED_ENTRY_RATIO;
      const minuteOfDay =
        FIRST_MINUTE_OF_DAY + Math.floor((LOGGING_MINUTE_COUNT * (entryIndex + getRandom())) / entriesPerDay);
      const hour = Math.floor(minuteOfDay / 60);
      return {
        id: `${idPrefix}-${padNumber(dayIndex * entriesPerDay + entryIndex, 12)}`,
        categoryId,
        // Cubing favors the start of the list, so a few foods recur and the others are rare.
        foodId: isNamed ? getItemAtRatio(foodIds, getRandom() ** 3) : null,
        date,
        servings: isNamed ? getItemAtRatio(SERVINGS_VALUES, getRandom()) : 1,
        meal: isNamed ? getMealAtHour(hour) : null,
        createdAt: `${date}T${padNumber(hour, 2)}:${padNumber(minuteOfDay % 60, 2)}:00.000Z`,
      };
    }),
  );
}
