import { getCatalogGuideIndex } from '../../test/searchIndexes';
import { LANGUAGES } from '../locales/i18n';
// Model-labelled: everyday foods of the US, the UK, Spain and Mexico, each with its expected result.
import expectedIdsByLanguage from './searchCoverage.fixture.json';

const TOP_RESULT_COUNT = 3;

describe.each(LANGUAGES)('search of foods, dishes and questions in %s', (language) => {
  const searchIndex = getCatalogGuideIndex(language);

  it.each(Object.entries(expectedIdsByLanguage[language]))('answers %s with %s', (query, expectedId) => {
    expect(searchIndex.search(query).slice(0, TOP_RESULT_COUNT)).toContain(expectedId);
  });

  it('ranks tripe before scallops for callos', () => {
    expect(searchIndex.search('callos')[0]).toBe('food:tripe');
  });

  it.each(['(', '*', '🥦', 'qwzx', 'asdf jkl', 'qwzx with vbnk'])('returns nothing for %s', (query) => {
    expect(searchIndex.search(query)).toEqual([]);
  });
});
