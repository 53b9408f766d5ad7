import { BUILT_IN_CATEGORY_IDS } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import { getTipText, tips } from './tips';

/** Two lines on a phone that is 320 points wide. */
const MAX_TIP_LENGTH = 66;

describe('tips', () => {
  it('has at least 60 tips', () => {
    expect(tips.length).toBeGreaterThanOrEqual(60);
  });

  it('has unique ids', () => {
    expect(new Set(tips.map(({ id }) => id)).size).toBe(tips.length);
  });

  it('refers to every built-in category and to no other', () => {
    const categoryIds = tips.flatMap(({ categoryId }) => categoryId ?? []);

    expect(new Set(categoryIds)).toEqual(new Set(BUILT_IN_CATEGORY_IDS));
  });

  it('changes category between consecutive tips, including from the last to the first', () => {
    const repeatedTips = tips.filter((tip, index) => tip.categoryId === tips.at(index - 1)?.categoryId);

    expect(repeatedTips).toEqual([]);
  });
});

describe('getTipText', () => {
  describe.each(LANGUAGES)('in %s', (language) => {
    const texts = tips.map(({ textKey }) => getTipText(textKey, language));

    it('returns a distinct, non-empty text for every tip', () => {
      expect(new Set(texts.filter(Boolean)).size).toBe(tips.length);
    });

    it(`returns at most ${MAX_TIP_LENGTH} characters`, () => {
      expect(texts.filter((text) => text.length > MAX_TIP_LENGTH)).toEqual([]);
    });
  });

  it('returns the text in the given language', () => {
    expect(getTipText('two-eggs', 'es')).toBe('Dos huevos son una ración de proteínas.');
  });

  it('throws for an unknown textKey', () => {
    expect(() => getTipText('unknown', 'en')).toThrow('textKey unknown does not identify a tip');
  });
});
