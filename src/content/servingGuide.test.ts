import { BUILT_IN_CATEGORY_IDS } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import { getCategoryGuide } from './servingGuide';

const MAX_DEFAULT_PORTION_LENGTH = 30;
const ISSUING_BODY_PATTERN = /AESAN|NHS|USDA|Eatwell|British Nutrition Foundation/;

describe.each(LANGUAGES)('getCategoryGuide in %s', (language) => {
  const guides = BUILT_IN_CATEGORY_IDS.map((categoryId) => getCategoryGuide(categoryId, language));

  it('has every field for every built-in category', () => {
    const text = expect.stringMatching(/\S/);
    const expectedGuide = { handMeasure: text, serving: text, defaultPortion: text, frequency: text };

    expect(guides).toEqual(guides.map(() => expectedGuide));
  });

  it(`has default portions of at most ${MAX_DEFAULT_PORTION_LENGTH} characters`, () => {
    expect(guides.filter(({ defaultPortion }) => defaultPortion.length > MAX_DEFAULT_PORTION_LENGTH)).toEqual(
      [],
    );
  });

  it('names an issuing body in every frequency', () => {
    expect(guides.filter(({ frequency }) => !ISSUING_BODY_PATTERN.test(frequency))).toEqual([]);
  });
});
