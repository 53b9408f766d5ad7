import { createExampleWeekEntries } from '../../test/fakes/exampleWeek';
import { createCustomFood, createDiary, createEntry, CURRENT_DATE } from '../../test/fakes/records';
import { addCalendarDays } from './dates';
import {
  MAX_SUGGESTION_COUNT,
  sortCategoriesByShortfall,
  suggestFoods,
  SUGGESTION_EXCLUSION_DAYS,
} from './foodSuggestions';
import type { Entry, Food } from './types';

function createFoods(categoryId: string, foodIds: string[]): Food[] {
  return foodIds.map((id) => createCustomFood({ id, name: id, categoryId }));
}

const FOODS = [
  ...createFoods('vegetables', ['carrot', 'kale', 'leek']),
  ...createFoods('legumes', ['lentils', 'chickpeas']),
  ...createFoods('water', ['tea']),
];

function createPastEntry(foodId: string, daysAgo: number): Entry {
  return createEntry({ foodId, date: addCalendarDays(CURRENT_DATE, -daysAgo) });
}

function getSuggestedFoods({
  entries = [] as Entry[],
  foods = FOODS,
  fallbackFoodIdLists = [foods.map((food) => food.id)],
  currentDate = CURRENT_DATE,
  categoryId = undefined as string | undefined,
} = {}): Food[] {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  const diary = createDiary({ entries, currentDate });
  return suggestFoods(diary, foodsById, { fallbackFoodIdLists, categoryId }).map(({ food }) => food);
}

function getSuggestedIds(options?: Parameters<typeof getSuggestedFoods>[0]): string[] {
  return getSuggestedFoods(options).map((food) => food.id);
}

describe('suggestFoods', () => {
  it('excludes a food logged on the first day of the exclusion period', () => {
    const entries = [createPastEntry('kale', SUGGESTION_EXCLUSION_DAYS)];
    expect(getSuggestedIds({ entries })).not.toContain('kale');
  });

  it('ranks earlier foods by usage, before foods that were never logged', () => {
    const daysAgo = SUGGESTION_EXCLUSION_DAYS + 1;
    const entries = ['kale', 'leek', 'leek'].map((foodId) => createPastEntry(foodId, daysAgo));
    expect(getSuggestedIds({ entries, categoryId: 'vegetables' })).toEqual(['leek', 'kale', 'carrot']);
  });

  it('alternates categories, starting with the one below expected', () => {
    const foods = getSuggestedFoods({ entries: createExampleWeekEntries() });
    expect(foods.map((food) => food.categoryId)).toEqual([
      'legumes',
      'vegetables',
      'legumes',
      'vegetables',
      'vegetables',
    ]);
  });

  it('is unchanged by entries of the current date', () => {
    const entries = createExampleWeekEntries();
    const newEntry = createEntry({ categoryId: 'legumes', foodId: 'lentils', servings: 5 });
    expect(getSuggestedIds({ entries: [...entries, newEntry] })).toEqual(getSuggestedIds({ entries }));
  });

  it('rotates the fallback foods on the next day', () => {
    const nextDayIds = getSuggestedIds({ currentDate: addCalendarDays(CURRENT_DATE, 1) });
    expect(nextDayIds[0]).not.toBe(getSuggestedIds()[0]);
  });

  it('keeps the order of the fallback lists', () => {
    const fallbackFoodIdLists = [['leek'], ['carrot', 'kale', 'leek']];
    expect(getSuggestedIds({ fallbackFoodIdLists })[0]).toBe('leek');
  });

  it('excludes a hidden food, even one from the history', () => {
    const foods = FOODS.map((food) => ({ ...food, archived: food.id === 'kale' }));
    expect(getSuggestedIds({ foods, entries: [createPastEntry('kale', 30)] })).not.toContain('kale');
  });

  it('excludes a hidden category by default', () => {
    expect(getSuggestedIds()).not.toContain('tea');
  });

  it('includes a hidden category that categoryId selects', () => {
    expect(getSuggestedIds({ categoryId: 'water' })).toEqual(['tea']);
  });

  it('returns at most MAX_SUGGESTION_COUNT foods', () => {
    const foodIds = Array.from({ length: MAX_SUGGESTION_COUNT + 1 }, (_, index) => `fruit-${index}`);
    expect(getSuggestedIds({ foods: createFoods('fruits', foodIds) })).toHaveLength(MAX_SUGGESTION_COUNT);
  });
});

describe('sortCategoriesByShortfall', () => {
  it('puts the categories below expected first, furthest first', () => {
    const categories = sortCategoriesByShortfall(createDiary({ entries: createExampleWeekEntries() }));
    expect(categories.slice(0, 3).map(({ id }) => id)).toEqual(['legumes', 'dairy', 'vegetables']);
  });
});
