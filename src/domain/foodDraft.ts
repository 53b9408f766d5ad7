import { getCustomText, isPortionTooLong } from './customText';
import { listCategoryFoods } from './foods';
import { validateFoodName, type FoodNameError } from './foodValidation';
import type { Food, FoodsById } from './types';

/** The food editor's values, with each text as typed. */
export interface FoodDraft {
  name: string;
  /** Empty until a category is chosen. */
  categoryId: string;
  servingNote: string;
}

export type FoodFields = Pick<Food, 'categoryId' | 'nameKey' | 'name' | 'servingNote'>;

export interface FoodErrors {
  name: FoodNameError | null;
  category: 'empty' | null;
  servingNote: 'tooLong' | null;
}

export interface FoodDraftContext {
  foodsById: FoodsById;
  /** Returns every name of a food: both translations for a built-in that was not renamed. */
  listNames: (food: Food) => readonly string[];
  /** The stored food; undefined for a new one. */
  food?: Food;
  /** The catalog name of a built-in `food` in the current language. */
  builtInName?: string;
}

/** Returns the fields to store for a valid `draft`. */
export function toFoodFields(draft: FoodDraft, { food, builtInName }: FoodDraftContext): FoodFields {
  const customName = getCustomText(draft.name, builtInName);
  return {
    categoryId: draft.categoryId,
    nameKey: food?.builtIn && customName === null ? food.id : null,
    name: customName ?? '',
    servingNote: getCustomText(draft.servingNote),
  };
}

function validateName(draft: FoodDraft, context: FoodDraftContext): FoodNameError | null {
  const { foodsById, listNames, food } = context;
  const fields = toFoodFields(draft, context);
  // Deleting a category can move a food beside one with the same name; both stay editable.
  const isUnchanged =
    food?.categoryId === fields.categoryId && food.nameKey === fields.nameKey && food.name === fields.name;
  const otherFoods = isUnchanged
    ? []
    : listCategoryFoods(foodsById, draft.categoryId).filter(({ id }) => id !== food?.id);
  const translations = food && fields.nameKey ? listNames({ ...food, ...fields }) : [];
  const errors = [draft.name, ...translations].map((name) => validateFoodName(name, otherFoods, listNames));
  return errors.find(Boolean) ?? null;
}

export function validateFoodDraft(draft: FoodDraft, context: FoodDraftContext): FoodErrors {
  return {
    name: validateName(draft, context),
    category: draft.categoryId === '' ? 'empty' : null,
    servingNote: isPortionTooLong(draft.servingNote) ? 'tooLong' : null,
  };
}
