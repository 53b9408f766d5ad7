import { createBuiltInCategories } from '../../test/fakes/records';
import { catalogFoods } from '../content/foodCatalog';
import { mergeFoods } from '../domain/foods';
import type { Language } from '../domain/types';
import { createDisplayNames } from '../locales/displayNames';
import { listGuideRecords } from './guideRecords';
import { getGuideSearchIndex } from './guideSearchIndex';

const foodsById = mergeFoods(catalogFoods, { customFoods: [], builtInOverrides: {} });

function getIndex(language: Language, categories = createBuiltInCategories()) {
  return getGuideSearchIndex(categories, foodsById, { language, ...createDisplayNames(language) });
}

describe.each(['en', 'es'] as const)('in %s', (language) => {
  it.each([
    ['cerveza', 'question:alcohol'],
    ['beer', 'question:alcohol'],
    ['pizza', 'dish:pizza'],
    ['legumbres', 'category:legumes'],
    ['potatoes', 'food:potato'],
    ['patatas', 'food:potato'],
    ['tofu', 'food:tofu'],
  ])('ranks first for %s the record %s', (query, expectedRecordId) => {
    expect(getIndex(language).search(query)[0]).toBe(expectedRecordId);
  });

  it('ranks every food and dish first for its own name', () => {
    const { getFoodName } = createDisplayNames(language);
    const searchIndex = getIndex(language);
    const outrankedIds = listGuideRecords(createBuiltInCategories(), foodsById, language).flatMap(
      (record) => {
        if (record.type !== 'food' && record.type !== 'dish') {
          return [];
        }
        const name = record.type === 'food' ? getFoodName(record.food) : record.dish.name;
        return searchIndex.search(name)[0] === record.id ? [] : [record.id];
      },
    );
    expect(outrankedIds).toEqual([]);
  });
});

it('keeps the index when a target changes', () => {
  expect(getIndex('en', createBuiltInCategories({ fruits: { target: 9 } }))).toBe(getIndex('en'));
});

it('finds a category by its new name', () => {
  getIndex('en');
  const categories = createBuiltInCategories({ fruits: { customName: 'Orchard' } });
  expect(getIndex('en', categories).search('orchard')[0]).toBe('category:fruits');
});
