import { createSearchIndex, type SearchDocument } from '../domain/search';
import type { Language } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import { getDishes } from './dishes';
import { foodRecordsByCategory } from './foods';
import { getQuestions } from './questions';
// Model-labelled: everyday foods of the US, the UK, Spain and Mexico, each with its expected result.
import expectedIdsByLanguage from './searchCoverage.fixture.json';

const TOP_RESULT_COUNT = 3;

function listDocuments(language: Language): SearchDocument[] {
  const foodDocuments = Object.values(foodRecordsByCategory)
    .flat()
    .map((record) => ({
      id: `food/${record.id}`,
      name: record[language].name,
      aliases: [record.en, record.es].flatMap(({ name, aliases }) => [name, ...aliases]),
    }));
  const dishDocuments = getDishes(language).map(({ id, name, aliases }) => ({
    id: `dish/${id}`,
    name,
    aliases,
  }));
  const questionDocuments = getQuestions(language).map(({ id, question, keywords }) => ({
    id: `question/${id}`,
    name: question,
    aliases: keywords,
  }));
  return [...foodDocuments, ...dishDocuments, ...questionDocuments];
}

describe.each(LANGUAGES)('search of foods, dishes and questions in %s', (language) => {
  const searchIndex = createSearchIndex(listDocuments(language));

  it.each(Object.entries(expectedIdsByLanguage[language]))('answers %s with %s', (query, expectedId) => {
    expect(searchIndex.search(query).slice(0, TOP_RESULT_COUNT)).toContain(expectedId);
  });

  it('ranks tripe before scallops for callos', () => {
    expect(searchIndex.search('callos')[0]).toBe('food/tripe');
  });

  it.each(['(', '*', '🥦', 'qwzx', 'asdf jkl', 'qwzx with vbnk'])('returns nothing for %s', (query) => {
    expect(searchIndex.search(query)).toEqual([]);
  });
});
