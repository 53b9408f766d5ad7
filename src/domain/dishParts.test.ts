import { appendCustomCategory, createBuiltInCategories } from '../../test/fakes/records';
import { resolveDishParts } from './dishParts';
import { mergeFoods } from './foods';
import type { FoodChanges } from './types';

const categories = appendCustomCategory(createBuiltInCategories(), { id: 'archived' }).map((category) => ({
  ...category,
  archived: category.id === 'archived',
}));

function resolvePotatoPart(changes: FoodChanges) {
  const foodsById = mergeFoods([{ id: 'potato', categoryId: 'carbohydrates' }], {
    customFoods: [],
    builtInOverrides: { potato: changes },
  });
  const parts = [{ categoryId: 'carbohydrates', foodId: 'potato', servings: 1.5 }];
  return resolveDishParts(parts, categories, foodsById);
}

it('keeps the food, category and servings of an unchanged food', () => {
  expect(resolvePotatoPart({})).toMatchObject([
    { category: { id: 'carbohydrates' }, food: { id: 'potato' }, servings: 1.5 },
  ]);
});

it('follows a moved food to its category', () => {
  expect(resolvePotatoPart({ categoryId: 'vegetables' })).toMatchObject([
    { category: { id: 'vegetables' }, food: { id: 'potato' } },
  ]);
});

it.each([
  ['is hidden', { archived: true }],
  ['is in an archived category', { categoryId: 'archived' }],
])('leaves an unnamed part in the bundled category when the food %s', (_, changes) => {
  expect(resolvePotatoPart(changes)).toMatchObject([{ category: { id: 'carbohydrates' }, food: null }]);
});
