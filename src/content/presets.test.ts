import { BUILT_IN_CATEGORY_IDS, PERIODS } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import { defaultTargets, getPresetText, presets } from './presets';

const MAX_SUMMARY_LENGTH = 55;

describe('defaultTargets', () => {
  it('holds the default target of each built-in category', () => {
    expect(defaultTargets).toEqual({
      vegetables: { period: 'daily', target: 3 },
      fruits: { period: 'daily', target: 2 },
      proteins: { period: 'weekly', target: 10 },
      carbohydrates: { period: 'daily', target: 3 },
      legumes: { period: 'weekly', target: 4 },
      'healthy-fats': { period: 'daily', target: 2 },
      'nuts-seeds': { period: 'weekly', target: 3 },
      dairy: { period: 'daily', target: 2 },
      water: { period: 'daily', target: 6 },
    });
  });
});

describe('presets', () => {
  it('starts with the default targets', () => {
    expect(presets[0]).toEqual({ id: 'balanced', targets: defaultTargets });
  });

  describe.each(presets)('$id', ({ id, targets }) => {
    it('sets exactly the built-in categories', () => {
      expect(new Set(Object.keys(targets))).toEqual(new Set(BUILT_IN_CATEGORY_IDS));
    });

    it('uses valid periods', () => {
      expect(Object.values(targets).filter(({ period }) => !PERIODS.includes(period))).toEqual([]);
    });

    it('uses multiples of 0.5 from 0 to 50', () => {
      const invalidSettings = Object.values(targets).filter(
        ({ target }) => !Number.isInteger(target * 2) || target < 0 || target > 50,
      );

      expect(invalidSettings).toEqual([]);
    });

    it.each(LANGUAGES)('has a name, a summary and a basis in %s', (language) => {
      const text = expect.stringMatching(/\S/);

      expect(getPresetText(id, language)).toEqual({ name: text, summary: text, basis: text });
    });

    it.each(LANGUAGES)('has a short summary in %s', (language) => {
      expect(getPresetText(id, language).summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
    });
  });

  it('keeps the default period for a category with no goal', () => {
    const gentleStart = presets.find(({ id }) => id === 'gentle-start');

    expect(gentleStart?.targets).toMatchObject({
      proteins: { period: 'weekly', target: 0 },
      carbohydrates: { period: 'daily', target: 0 },
      'healthy-fats': { period: 'daily', target: 0 },
      dairy: { period: 'daily', target: 0 },
    });
  });
});
