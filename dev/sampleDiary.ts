import { commonFoodIds } from '../src/content/foodCatalog';
import { addCalendarDays, DAYS_PER_WEEK } from '../src/domain/dates';
import { BUILT_IN_CATEGORY_IDS, type BuiltInCategoryId, type Entry, type Meal } from '../src/domain/types';
import { EXAMPLE_SERVINGS, EXAMPLE_WEEK_START } from '../test/fakes/exampleWeek';
import { createEntry } from '../test/fakes/records';

const PAST_WEEK_COUNT = 16;

const MEAL_TIMES: [Meal | null, string][] = [
  ['breakfast', '08:10'],
  ['lunch', '13:05'],
  [null, '16:32'],
  ['dinner', '17:20'],
];

/** Typical servings from Monday to Sunday. */
const TYPICAL_SERVINGS: Partial<Record<BuiltInCategoryId, number[]>> = {
  vegetables: [3, 3, 4, 3, 2, 3, 3],
  fruits: [2, 2, 1, 2, 3, 2, 2],
  proteins: [1, 2, 1.5, 1, 2, 2, 1],
  carbohydrates: [3, 3, 3, 4, 3, 3, 3],
  legumes: [1, 0, 1, 0, 0, 1, 1],
  'healthy-fats': [2, 2, 2, 2, 3, 2, 2],
  'nuts-seeds': [1, 0, 0, 1, 0, 1, 0],
  dairy: [2, 1, 2, 2, 2, 2, 3],
};

/** Splits `servings` into entries of at most one serving; `variant` varies their foods. */
function createDayEntries(
  categoryId: BuiltInCategoryId,
  date: string,
  servings: number,
  variant: number,
): Entry[] {
  const foodIds = commonFoodIds[categoryId].slice(0, 2 + (variant % 5));
  return MEAL_TIMES.slice(0, Math.ceil(servings)).map(([meal, time], index) =>
    createEntry({
      categoryId,
      date,
      meal,
      servings: Math.min(servings - index, 1),
      foodId: (variant + index) % 7 === 4 ? null : (foodIds[(variant + index) % foodIds.length] ?? null),
      createdAt: `${date}T${time}:00.000Z`,
    }),
  );
}

function createWeekEntries(servingsByCategory: typeof TYPICAL_SERVINGS, weeksAgo: number): Entry[] {
  return BUILT_IN_CATEGORY_IDS.flatMap((categoryId, categoryIndex) => {
    const isLowWeek = weeksAgo > 0 && (weeksAgo * 3 + categoryIndex) % (7 - (weeksAgo % 5)) === 0;
    return (servingsByCategory[categoryId] ?? []).flatMap((servings, dayIndex) =>
      createDayEntries(
        categoryId,
        addCalendarDays(EXAMPLE_WEEK_START, dayIndex - weeksAgo * DAYS_PER_WEEK),
        isLowWeek && dayIndex % 3 === 0 ? Math.max(servings - 1, 0) : servings,
        weeksAgo + dayIndex + categoryIndex,
      ),
    );
  });
}

/** Returns 16 typical weeks followed by the week of the worked example. */
export function createSampleEntries(): Entry[] {
  const pastWeeks = Array.from({ length: PAST_WEEK_COUNT }, (_, index) =>
    createWeekEntries(TYPICAL_SERVINGS, index + 1),
  );
  return [...pastWeeks.flat(), ...createWeekEntries(EXAMPLE_SERVINGS, 0)];
}
