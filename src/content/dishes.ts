import type { BuiltInCategoryId } from '../domain/types';
import dishRecords from './data/dishes.json';
import { memoizeByLanguage } from './data/memoizeByLanguage';

export interface DishPart {
  categoryId: BuiltInCategoryId;
  /** A catalog food of `categoryId`; null where the ingredient depends on the recipe. */
  foodId: string | null;
  /** A multiple of 0.5 from 0.5 to 5. */
  servings: number;
}

export interface Dish {
  id: string;
  name: string;
  /** Search terms of both languages, including the other language's name. */
  aliases: readonly string[];
  /** The amount of the dish that `parts` describes. */
  portion: string;
  parts: readonly DishPart[];
}

export const getDishes = memoizeByLanguage((language): readonly Dish[] =>
  dishRecords.map((record) => {
    const { name, aliases, portion } = record[language];
    const translation = record[language === 'en' ? 'es' : 'en'];
    return {
      id: record.id,
      name,
      aliases: [...aliases, translation.name, ...translation.aliases],
      portion,
      parts: record.parts as DishPart[],
    };
  }),
);
