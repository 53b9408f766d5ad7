import { BUILT_IN_CATEGORY_IDS } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import { getVarietyIdeaText, varietyIdeas } from './varietyIdeas';

describe('varietyIdeas', () => {
  it('has at least 63 ideas', () => {
    expect(varietyIdeas.length).toBeGreaterThanOrEqual(63);
  });

  it('has unique ids', () => {
    expect(new Set(varietyIdeas.map(({ id }) => id)).size).toBe(varietyIdeas.length);
  });

  it('refers only to built-in categories', () => {
    expect(varietyIdeas.filter(({ categoryId }) => !BUILT_IN_CATEGORY_IDS.includes(categoryId))).toEqual([]);
  });

  it.each(BUILT_IN_CATEGORY_IDS)('has at least 4 ideas for %s', (categoryId) => {
    expect(varietyIdeas.filter((idea) => idea.categoryId === categoryId).length).toBeGreaterThanOrEqual(4);
  });
});

describe('getVarietyIdeaText', () => {
  describe.each(LANGUAGES)('in %s', (language) => {
    it.each(['title', 'body'] as const)('returns a distinct, non-empty %s for every idea', (field) => {
      const texts = varietyIdeas.map(({ textKey }) => getVarietyIdeaText(textKey, language)[field]);

      expect(new Set(texts.filter(Boolean)).size).toBe(varietyIdeas.length);
    });
  });

  it('returns the text in the given language', () => {
    expect(getVarietyIdeaText('shop-by-color', 'es').title).toBe('Compra por colores');
  });

  it('throws for an unknown textKey', () => {
    expect(() => getVarietyIdeaText('unknown', 'en')).toThrow(
      'textKey unknown does not identify a variety idea',
    );
  });
});
