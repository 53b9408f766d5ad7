import { getFoodDetails } from '../content/foodCatalog';
import type { SearchDocument, SearchIndex } from '../domain/search';
import type { Food, FoodsById } from '../domain/types';
import { LANGUAGES } from '../locales/i18n';
import type { Locale } from './LocaleProvider';
import { createSearchIndexCache } from './searchIndexCache';

const getCachedIndex = createSearchIndexCache();

function listCatalogAliases(food: Food): string[] {
  return LANGUAGES.flatMap((language) => {
    const details = food.builtIn ? getFoodDetails(food.id, language) : undefined;
    return details ? [details.name, ...details.aliases] : [];
  });
}

/** Returns one document per food, archived ones included, with the food's id. */
export function listFoodDocuments(
  foodsById: FoodsById,
  getFoodName: Locale['getFoodName'],
): SearchDocument[] {
  return [...foodsById.values()].map((food) => ({
    id: food.id,
    name: getFoodName(food),
    aliases: listCatalogAliases(food),
  }));
}

/** One index serves every screen until the foods or the language change. */
export function getFoodSearchIndex(
  foodsById: FoodsById,
  { language, getFoodName }: Pick<Locale, 'language' | 'getFoodName'>,
): SearchIndex {
  return getCachedIndex(foodsById, language, () => listFoodDocuments(foodsById, getFoodName));
}
