import { splitIntoWords } from '../../domain/searchText';
import { BUILT_IN_CATEGORY_IDS, type BuiltInCategoryId } from '../../domain/types';
import { cautionsById, foodRecordsByCategory, guidelinesById } from '.';
import type { FoodRecord } from './types';

const MAX_NAME_LENGTH = 40;
const MAX_IDEA_LENGTH = 60;
const FRACTIONS: Record<string, number> = { '¼': 1 / 4, '⅓': 1 / 3, '½': 1 / 2, '⅔': 2 / 3, '¾': 3 / 4 };

const PLAUSIBLE_AMOUNTS: Record<BuiltInCategoryId, [minimum: number, maximum: number]> = {
  vegetables: [65, 125],
  fruits: [24, 185],
  proteins: [70, 170],
  carbohydrates: [36, 240],
  legumes: [60, 180],
  'healthy-fats': [13, 110],
  'nuts-seeds': [5, 36],
  dairy: [27, 250],
  water: [250, 250],
};

const foodRecords = Object.values(foodRecordsByCategory).flat();
const servingLines = foodRecords.flatMap((record) =>
  record.servingLines.map((line) => ({ foodId: record.id, ...line })),
);
const calculatedLines = servingLines.flatMap(({ usdaPortion, ...line }) =>
  usdaPortion ? [{ ...line, usdaPortion }] : [],
);

function findInvalidFoodIds(isValid: (record: FoodRecord) => boolean): string[] {
  return foodRecords.filter((record) => !isValid(record)).map(({ id }) => id);
}

function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function normalizeName(name: string): string {
  return splitIntoWords(name).join(' ');
}

/** Returns 1.5 for "1½ cups", and 0 for a measure that starts without a quantity. */
function parseLeadingQuantity(measure: string): number {
  const [, integer = '', fraction = ''] = /^(\d*)([¼⅓½⅔¾]?)/.exec(measure) ?? [];
  return Number(integer) + (FRACTIONS[fraction] ?? 0);
}

describe('foods', () => {
  it('number at least 260', () => {
    expect(foodRecords.length).toBeGreaterThanOrEqual(260);
  });

  it('are grouped by exactly the built-in categories', () => {
    expect(Object.keys(foodRecordsByCategory)).toEqual(BUILT_IN_CATEGORY_IDS);
  });

  it('have unique ids across categories', () => {
    expect(findDuplicates(foodRecords.map(({ id }) => id))).toEqual([]);
  });

  it('have slugs as ids', () => {
    expect(findInvalidFoodIds(({ id }) => /^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('have a serving line', () => {
    expect(findInvalidFoodIds((record) => record.servingLines.length > 0)).toEqual([]);
  });
});

describe.each(['en', 'es'] as const)('text in %s', (language) => {
  it('names every food within the limit of the food editor', () => {
    expect(
      findInvalidFoodIds(({ [language]: { name } }) => name.length > 0 && name.length <= MAX_NAME_LENGTH),
    ).toEqual([]);
  });

  it('has no duplicate names', () => {
    expect(findDuplicates(foodRecords.map((record) => normalizeName(record[language].name)))).toEqual([]);
  });

  it('repeats no name or alias within a food', () => {
    const duplicates = foodRecords.flatMap(({ [language]: { name, aliases } }) =>
      findDuplicates([name, ...aliases].map(normalizeName)),
    );

    expect(duplicates).toEqual([]);
  });

  it('gives every food a one-line idea', () => {
    expect(
      findInvalidFoodIds(({ [language]: { idea } }) => idea.length > 0 && idea.length <= MAX_IDEA_LENGTH),
    ).toEqual([]);
  });

  it('gives every serving line a measure', () => {
    expect(servingLines.filter(({ measure }) => !measure[language])).toEqual([]);
  });

  it('names a source for every serving line', () => {
    expect(
      servingLines.filter(({ guidelineId }) => !guidelinesById[guidelineId]?.sourceNames[language].length),
    ).toEqual([]);
  });

  it('has every caution that a food refers to', () => {
    expect(
      findInvalidFoodIds(({ cautionId }) => cautionId === undefined || !!cautionsById[cautionId]?.[language]),
    ).toEqual([]);
  });

  it('starts each calculated measure with the quantity that was weighed', () => {
    const mismatchedLines = calculatedLines.filter(
      ({ measure, usdaPortion }) =>
        Math.abs(parseLeadingQuantity(measure[language]) - usdaPortion.amount * usdaPortion.multiplier) >
        0.001,
    );

    expect(mismatchedLines).toEqual([]);
  });
});

describe('serving lines', () => {
  it('with a USDA portion weigh its grams times the multiplier, to the nearest gram', () => {
    expect(
      calculatedLines.filter(
        ({ amount, usdaPortion }) => amount !== Math.round(usdaPortion.grams * usdaPortion.multiplier),
      ),
    ).toEqual([]);
  });

  it('with a USDA portion have a USDA id', () => {
    expect(calculatedLines.filter(({ usdaId }) => !Number.isInteger(usdaId))).toEqual([]);
  });

  it('with a USDA portion are measured in grams', () => {
    expect(calculatedLines.filter(({ guidelineId }) => guidelinesById[guidelineId]?.unit !== 'g')).toEqual(
      [],
    );
  });

  it('without a USDA portion have the amount of their guideline', () => {
    expect(
      servingLines.filter(
        ({ amount, guidelineId, usdaPortion }) =>
          !usdaPortion && amount !== guidelinesById[guidelineId]?.amount,
      ),
    ).toEqual([]);
  });

  it('stay within the range of their guideline', () => {
    const outOfRangeLines = servingLines.filter(({ amount, guidelineId }) => {
      const guideline = guidelinesById[guidelineId];
      return !guideline || amount < guideline.minimumAmount || amount > guideline.maximumAmount;
    });

    expect(outOfRangeLines).toEqual([]);
  });

  it.each(BUILT_IN_CATEGORY_IDS)('have plausible amounts for %s', (categoryId) => {
    const [minimum, maximum] = PLAUSIBLE_AMOUNTS[categoryId];
    const categoryLines = foodRecordsByCategory[categoryId].flatMap((record) => record.servingLines);

    expect(categoryLines.filter(({ amount }) => amount < minimum || amount > maximum)).toEqual([]);
  });

  it('never suggest a handful of Brazil nuts', () => {
    const brazilNutLines = servingLines.filter(({ foodId }) => foodId === 'brazil-nuts');

    expect(brazilNutLines.map(({ measure }) => measure.en)).toEqual(['1 nut']);
  });
});

describe('guidelines', () => {
  it('use grams or milliliters', () => {
    expect(new Set(Object.values(guidelinesById).map(({ unit }) => unit))).toEqual(new Set(['g', 'ml']));
  });

  it('are each used by a serving line', () => {
    expect(new Set(servingLines.map(({ guidelineId }) => guidelineId))).toEqual(
      new Set(Object.keys(guidelinesById)),
    );
  });
});
