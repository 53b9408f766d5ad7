import { createDiary, createEntry } from '../../test/fakes/records';
import { catalogFoods } from '../content/foodCatalog';
import { mergeFoods } from './foods';
import { rankFoodsByUsage } from './foodUsage';

function rankVegetables(entries, builtInOverrides = {}) {
  const foodsById = mergeFoods(catalogFoods, { customFoods: [], builtInOverrides });
  return rankFoodsByUsage(createDiary({ entries }), foodsById, 'vegetables', ['tomato', 'carrot']).map(
    ({ id }) => id,
  );
}

it('falls back to the common foods without history', () => {
  expect(rankVegetables([])).toEqual(['tomato', 'carrot']);
});

it('ranks a food logged more often first', () => {
  const entries = ['spinach', 'broccoli', 'broccoli'].map((foodId) => createEntry({ foodId }));

  expect(rankVegetables(entries)).toEqual(['broccoli', 'spinach', 'tomato', 'carrot']);
});

it('ranks a food logged more recently first', () => {
  const entries = [
    createEntry({ foodId: 'spinach', date: '2026-12-01' }),
    createEntry({ foodId: 'broccoli' }),
  ];

  expect(rankVegetables(entries).slice(0, 2)).toEqual(['broccoli', 'spinach']);
});

it('ignores entries older than 12 weeks', () => {
  expect(rankVegetables([createEntry({ foodId: 'spinach', date: '2026-10-25' })])).not.toContain('spinach');
});

it.each([{ archived: true }, { categoryId: 'fruits' }])('leaves out a food changed to %j', (override) => {
  expect(rankVegetables([createEntry({ foodId: 'tomato' })], { tomato: override })).toEqual(['carrot']);
});
