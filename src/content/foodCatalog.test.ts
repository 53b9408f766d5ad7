import { BUILT_IN_CATEGORY_IDS } from '../domain/types';
import { catalogFoods, commonFoodIds, getCatalogFoodName, getFoodDetails } from './foodCatalog';

const UNKNOWN_FOOD_IDS = ['unknown-food', 'constructor', '__proto__'];

describe('getCatalogFoodName', () => {
  it.each([
    ['en', 'Pineapple'],
    ['es', 'Piña'],
  ] as const)('returns the name in %s', (language, expectedName) => {
    expect(getCatalogFoodName('pineapple', language)).toBe(expectedName);
  });

  it.each(UNKNOWN_FOOD_IDS)('returns undefined for %s', (foodId) => {
    expect(getCatalogFoodName(foodId, 'en')).toBeUndefined();
  });
});

describe('getFoodDetails', () => {
  it('returns serving lines in the given language', () => {
    expect(getFoodDetails('broccoli', 'es')?.servingLines[0]).toEqual({
      measure: '½ taza, picado y cocido',
      amount: 78,
      unit: 'g',
    });
  });

  it('measures a drink in milliliters', () => {
    expect(getFoodDetails('water', 'en')?.servingLines).toEqual([
      { measure: '1 glass', amount: 250, unit: 'ml' },
    ]);
  });

  it('returns the USDA id of the first serving line', () => {
    expect(getFoodDetails('broccoli', 'en')?.usdaId).toBe(169967);
  });

  it('returns a null usdaId for a food without a USDA entry', () => {
    expect(getFoodDetails('manchego', 'en')?.usdaId).toBeNull();
  });

  it('lists each source of the serving lines once, in the given language', () => {
    expect(getFoodDetails('broccoli', 'es')?.sourceNames).toEqual(['NHS', 'OMS', 'BHF']);
  });

  it.each([
    ['brazil-nuts', /selenium/],
    ['salmon', /oily fish/],
    ['swordfish', /pregnant/],
    ['cassava', /cook/],
    ['kidney-beans', /soaked/],
  ])('returns the caution of %s', (foodId, expectedPattern) => {
    expect(getFoodDetails(foodId, 'en')?.caution).toMatch(expectedPattern);
  });

  it('returns a null caution for a food without one', () => {
    expect(getFoodDetails('apple', 'en')?.caution).toBeNull();
  });

  it.each(UNKNOWN_FOOD_IDS)('returns undefined for %s', (foodId) => {
    expect(getFoodDetails(foodId, 'en')).toBeUndefined();
  });
});

describe.each(BUILT_IN_CATEGORY_IDS)('commonFoodIds of %s', (categoryId) => {
  it('lists at least five distinct foods', () => {
    expect(new Set(commonFoodIds[categoryId]).size).toBeGreaterThanOrEqual(5);
  });

  it('lists only catalog foods of that category', () => {
    const expectedFoods = commonFoodIds[categoryId].map((id) => ({ id, categoryId }));

    expect(catalogFoods).toEqual(expect.arrayContaining(expectedFoods));
  });
});
