import { BUILT_IN_CATEGORY_IDS } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import { getDishes, type DishPart } from './dishes';
import { catalogFoods } from './foodCatalog';

function findDishIdsByPart(predicate: (part: DishPart) => boolean): string[] {
  return getDishes('en')
    .filter(({ parts }) => parts.some(predicate))
    .map(({ id }) => id);
}

describe.each(LANGUAGES)('getDishes in %s', (language) => {
  const dishes = getDishes(language);

  it('has at least 70 dishes', () => {
    expect(dishes.length).toBeGreaterThanOrEqual(70);
  });

  it.each(['id', 'name'] as const)('has a distinct, non-empty %s in every dish', (field) => {
    expect(new Set(dishes.map((dish) => dish[field]).filter(Boolean)).size).toBe(dishes.length);
  });

  it('has a portion for every dish', () => {
    expect(dishes.filter(({ portion }) => !portion)).toEqual([]);
  });

  it("includes the other language's name in aliases", () => {
    const translations = getDishes(language === 'en' ? 'es' : 'en');

    expect(dishes.map(({ aliases }) => aliases)).toEqual(
      translations.map(({ name }) => expect.arrayContaining([name])),
    );
  });
});

describe('dish parts', () => {
  it('exist for every dish', () => {
    expect(getDishes('en').filter(({ parts }) => parts.length === 0)).toEqual([]);
  });

  it('refer only to built-in categories', () => {
    expect(findDishIdsByPart(({ categoryId }) => !BUILT_IN_CATEGORY_IDS.includes(categoryId))).toEqual([]);
  });

  it('refer only to catalog foods of their category', () => {
    const categoryIdsByFoodId = new Map(catalogFoods.map(({ id, categoryId }) => [id, categoryId]));

    const invalidDishIds = findDishIdsByPart(
      ({ categoryId, foodId }) => foodId !== null && categoryIdsByFoodId.get(foodId) !== categoryId,
    );

    expect(invalidDishIds).toEqual([]);
  });

  it('have servings in multiples of 0.5 from 0.5 to 5', () => {
    const invalidDishIds = findDishIdsByPart(
      ({ servings }) => !Number.isInteger(servings * 2) || servings < 0.5 || servings > 5,
    );

    expect(invalidDishIds).toEqual([]);
  });

  it('do not repeat a category and food within a dish', () => {
    const invalidDishes = getDishes('en').filter(
      ({ parts }) =>
        new Set(parts.map(({ categoryId, foodId }) => `${categoryId}/${foodId}`)).size < parts.length,
    );

    expect(invalidDishes).toEqual([]);
  });
});
