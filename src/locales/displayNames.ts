import { getCatalogFoodName, getFoodDetails, type ServingLine } from '../content/foodCatalog';
import { getCategoryGuide } from '../content/servingGuide';
import type { Category, Food, Language } from '../domain/types';
import { LANGUAGES, translationsByLanguage } from './i18n';

function getCategoryName({ customName, nameKey }: Category, language: Language): string {
  return customName ?? (nameKey ? translationsByLanguage[language].common.categoryNames[nameKey] : '');
}

function getFoodName({ nameKey, name }: Food, language: Language): string {
  return (nameKey ? getCatalogFoodName(nameKey, language) : undefined) ?? name;
}

/** Returns the name in each language; they are equal once the user has typed a name. */
export function listCategoryNames(category: Category): string[] {
  return LANGUAGES.map((language) => getCategoryName(category, language));
}

/** Returns the name in each language; they are equal once the user has typed a name. */
export function listFoodNames(food: Food): string[] {
  return LANGUAGES.map((language) => getFoodName(food, language));
}

export type DisplayNames = ReturnType<typeof createDisplayNames>;

/** Built-in texts follow `language`; text that the user typed is returned unchanged. */
export function createDisplayNames(language: Language) {
  const collator = new Intl.Collator(language);

  function getDefaultServingLine(food: Food): ServingLine | undefined {
    return food.builtIn ? getFoodDetails(food.id, language)?.servingLines[0] : undefined;
  }

  return {
    getCategoryName: (category: Category) => getCategoryName(category, language),

    getFoodName: (food: Food) => getFoodName(food, language),

    /** Returns what one serving of `category` is, or null when it has no such text. */
    getDefaultPortion: ({ defaultPortion, defaultPortionKey }: Category): string | null =>
      defaultPortion ?? (defaultPortionKey && getCategoryGuide(defaultPortionKey, language).defaultPortion),

    /** The user's serving note takes precedence over the catalog's first line; a note has no `servingLine`. */
    getFoodPortion(food: Food): { measure: string; servingLine?: ServingLine } | undefined {
      if (food.servingNote) {
        return { measure: food.servingNote };
      }
      const servingLine = getDefaultServingLine(food);
      return servingLine && { measure: servingLine.measure, servingLine };
    },

    sortFoodsByName: (foods: readonly Food[]): Food[] =>
      foods
        .map((food) => ({ food, name: getFoodName(food, language) }))
        .sort((first, second) => collator.compare(first.name, second.name))
        .map(({ food }) => food),
  };
}
