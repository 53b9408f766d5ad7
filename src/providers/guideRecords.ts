import { getDishes, type Dish } from '../content/dishes';
import { getQuestions, type Question } from '../content/questions';
import { getVarietyIdeaText, varietyIdeas, type VarietyIdeaText } from '../content/varietyIdeas';
import { listAvailableFoods } from '../domain/foods';
import type { Category, Food, FoodsById, Language } from '../domain/types';

/** One row of the Guide. `id` is unique across types. */
export type GuideRecord = { id: string } & (
  | { type: 'food'; food: Food; category: Category }
  | { type: 'idea'; idea: VarietyIdeaText; category: Category }
  | { type: 'category'; category: Category }
  | { type: 'dish'; dish: Dish }
  | { type: 'question'; question: Question }
);

export function getRecordId(type: GuideRecord['type'], sourceId: string): string {
  return `${type}:${sourceId}`;
}

/** A hidden category keeps its reference material; an archived one has none. */
export function listGuideCategories(categories: readonly Category[]): Category[] {
  return categories.filter((category) => !category.archived);
}

export function createFoodRecord(food: Food, category: Category): GuideRecord {
  return { id: getRecordId('food', food.id), type: 'food', food, category };
}

export function listIdeaRecords(category: Category, language: Language): GuideRecord[] {
  return varietyIdeas
    .filter((idea) => idea.categoryId === category.id)
    .map(({ id, textKey }) => ({
      id: getRecordId('idea', id),
      type: 'idea',
      idea: getVarietyIdeaText(textKey, language),
      category,
    }));
}

/** Returns everything that the Guide can show, which excludes hidden foods and archived categories. */
export function listGuideRecords(
  categories: readonly Category[],
  foodsById: FoodsById,
  language: Language,
): GuideRecord[] {
  return [
    ...listGuideCategories(categories).flatMap((category): GuideRecord[] => [
      { id: getRecordId('category', category.id), type: 'category', category },
      ...listAvailableFoods(foodsById, category.id).map((food) => createFoodRecord(food, category)),
      ...listIdeaRecords(category, language),
    ]),
    ...getDishes(language).map((dish): GuideRecord => ({
      id: getRecordId('dish', dish.id),
      type: 'dish',
      dish,
    })),
    ...getQuestions(language).map((question): GuideRecord => ({
      id: getRecordId('question', question.id),
      type: 'question',
      question,
    })),
  ];
}
