import { getCatalogFoodIndex } from '../../test/searchIndexes';
import { LANGUAGES } from '../locales/i18n';
import { foodRecordsByCategory } from './foods';

const foodRecords = Object.values(foodRecordsByCategory).flat();

describe.each(LANGUAGES)('catalog search in %s', (language) => {
  const searchIndex = getCatalogFoodIndex(language);

  it.each([
    ['platano', 'banana'],
    ['PLÁTANO', 'banana'],
    ['platano macho', 'plantain'],
    ['pina', 'pineapple'],
    ['brocoli', 'broccoli'],
    ['brocolli', 'broccoli'],
    ['tomatoes', 'tomato'],
    ['garbanzo', 'chickpeas'],
    ['courgette', 'zucchini'],
    ['aubergine', 'eggplant'],
    ['palta', 'avocado'],
    ['jitomate', 'tomato'],
    ['patatas', 'potato'],
    ['nuez', 'walnuts'],
    ['spaghetti', 'pasta'],
    ['bolillo', 'bread-roll'],
    ['steak', 'beef'],
    ['atún', 'tuna'],
    ['toast', 'white-bread'],
  ])('ranks first for %s the food %s', (query, expectedFoodId) => {
    expect(searchIndex.search(query)[0]).toBe(expectedFoodId);
  });

  it.each(['judías', 'frijoles', 'porotos'])('finds white beans for %s', (query) => {
    expect(searchIndex.search(query)).toContain('white-beans');
  });

  it.each(['(', '*', '🥦'])('returns nothing for %s', (query) => {
    expect(searchIndex.search(query)).toEqual([]);
  });

  it('ranks every food first for its own name', () => {
    const outrankedRecords = foodRecords.filter(
      (record) => searchIndex.search(record[language].name)[0] !== record.id,
    );

    expect(outrankedRecords.map(({ id }) => id)).toEqual([]);
  });
});
