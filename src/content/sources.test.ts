import { LANGUAGES } from '../locales/i18n';
import { catalogFoods, getFoodDetails } from './foodCatalog';
import { getSources } from './sources';

const NON_EMPTY_TEXT = expect.stringMatching(/\S/);

describe.each(LANGUAGES)('getSources in %s', (language) => {
  const { introduction, sections } = getSources(language);
  const entries = sections.flatMap((section) => section.entries);
  const pageText = JSON.stringify(sections);

  it('has an introduction', () => {
    expect(introduction).toEqual(NON_EMPTY_TEXT);
  });

  it('has a heading for every section', () => {
    expect(sections.filter(({ heading }) => !heading)).toEqual([]);
  });

  it('has a name and a description in every entry', () => {
    expect(entries).toEqual(entries.map(() => ({ name: NON_EMPTY_TEXT, description: NON_EMPTY_TEXT })));
  });

  it('credits FoodData Central in the words that USDA requests', () => {
    expect(pageText).toContain(
      'U.S. Department of Agriculture, Agricultural Research Service, FoodData Central, fdc.nal.usda.gov',
    );
  });

  it('names every source that a catalog food cites', () => {
    const sourceNames = new Set(
      catalogFoods.flatMap(({ id }) => getFoodDetails(id, language)?.sourceNames ?? []),
    );

    expect([...sourceNames].filter((name) => !pageText.includes(name))).toEqual([]);
  });

  it('has no links', () => {
    expect(pageText).not.toMatch(/https?:|www\./);
  });
});
