import { createBuiltInCategories } from '../../test/fakes/records';
import { catalogFoodsById, getCatalogGuideIndex } from '../../test/searchIndexes';
import { createDisplayNames } from '../locales/displayNames';
import { listGuideRecords } from './guideRecords';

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
    expect(getCatalogGuideIndex(language).search(query)[0]).toBe(expectedRecordId);
  });

  it('ranks every food and dish first for its own name', () => {
    const { getFoodName } = createDisplayNames(language);
    const searchIndex = getCatalogGuideIndex(language);
    const outrankedIds = listGuideRecords(createBuiltInCategories(), catalogFoodsById, language).flatMap(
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
  expect(getCatalogGuideIndex('en', createBuiltInCategories({ fruits: { target: 9 } }))).toBe(
    getCatalogGuideIndex('en'),
  );
});

it('finds a category by its new name', () => {
  getCatalogGuideIndex('en');
  const categories = createBuiltInCategories({ fruits: { customName: 'Orchard' } });
  expect(getCatalogGuideIndex('en', categories).search('orchard')[0]).toBe('category:fruits');
});
