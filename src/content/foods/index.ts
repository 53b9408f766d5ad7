import type { BuiltInCategoryId } from '../../domain/types';
import carbohydrates from './carbohydrates.json';
import cautions from './cautions.json';
import dairy from './dairy.json';
import fruits from './fruits.json';
import guidelines from './guidelines.json';
import healthyFats from './healthy-fats.json';
import legumes from './legumes.json';
import nutsSeeds from './nuts-seeds.json';
import proteins from './proteins.json';
import type { FoodRecord, Localized, ServingGuideline } from './types';
import vegetables from './vegetables.json';
import water from './water.json';

export const foodRecordsByCategory: Record<BuiltInCategoryId, readonly FoodRecord[]> = {
  vegetables,
  fruits,
  proteins,
  carbohydrates,
  legumes,
  'healthy-fats': healthyFats,
  'nuts-seeds': nutsSeeds,
  dairy,
  water,
};

// A JSON import widens `unit` to string; the data tests check its values.
export const guidelinesById = guidelines as Record<string, ServingGuideline>;

export const cautionsById: Record<string, Localized<string>> = cautions;
