import { createSearchIndex } from '../domain/search';
import { LANGUAGES } from '../locales/i18n';
import { getQuestions } from './questions';

describe.each(LANGUAGES)('getQuestions in %s', (language) => {
  const questions = getQuestions(language);
  const searchIndex = createSearchIndex(
    questions.map(({ id, question, keywords }) => ({ id, name: question, aliases: keywords })),
  );

  it('has at least 16 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(16);
  });

  it.each(['id', 'question', 'answer'] as const)('has a distinct, non-empty %s in every record', (field) => {
    expect(new Set(questions.map((question) => question[field]).filter(Boolean)).size).toBe(questions.length);
  });

  it('has keywords for every question', () => {
    expect(questions.filter(({ keywords }) => keywords.length === 0)).toEqual([]);
  });

  it.each([
    ['cookies', 'sweets'],
    ['chocolate', 'sweets'],
    ['pan dulce', 'sweets'],
    ['churros', 'sweets'],
    ['crisps', 'snacks'],
    ['soda', 'soft-drinks'],
    ['refresco', 'soft-drinks'],
    ['beer', 'alcohol'],
    ['cerveza', 'alcohol'],
    ['jam', 'sauces-and-spreads'],
    ['mantequilla', 'butter-and-cream'],
    ['stew', 'mixed-dishes'],
  ])('answers a search for "%s" with %s', (query, expectedId) => {
    expect(searchIndex.search(query)[0]).toBe(expectedId);
  });
});
