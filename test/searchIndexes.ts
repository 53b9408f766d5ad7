import { catalogFoods } from '../src/content/foodCatalog';
import { mergeFoods } from '../src/domain/foods';
import { createDisplayNames } from '../src/locales/displayNames';
import { getFoodSearchIndex } from '../src/providers/foodSearchIndex';
import { getGuideSearchIndex } from '../src/providers/guideSearchIndex';
import { createBuiltInCategories } from './fakes/records';

export const catalogFoodsById = mergeFoods(catalogFoods, { customFoods: [], builtInOverrides: {} });

/** Returns the index that the log sheet and Manage foods search. */
export function getCatalogFoodIndex(language) {
  return getFoodSearchIndex(catalogFoodsById, { language, ...createDisplayNames(language) });
}

/** Returns the index that the Guide searches. */
export function getCatalogGuideIndex(language, categories = createBuiltInCategories()) {
  return getGuideSearchIndex(categories, catalogFoodsById, { language, ...createDisplayNames(language) });
}
