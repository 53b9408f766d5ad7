import type { CategoryFields } from './categories';
import { getCustomText, isPortionTooLong } from './customText';
import { findItemByName, validateNameLength, type NameLengthError } from './names';
import { getNearestTarget, parseDecimal, validateTarget, type TargetError } from './targetInput';
import type { Category } from './types';

export const MAX_CATEGORY_NAME_LENGTH = 30;

/** The category editor's values, with each text as typed. */
export interface CategoryDraft extends Pick<CategoryFields, 'color' | 'icon' | 'period' | 'active'> {
  name: string;
  targetText: string;
  portion: string;
}

export type CategoryNameError = NameLengthError | { type: 'duplicate'; existingCategory: Category };

export interface CategoryErrors {
  name: CategoryNameError | null;
  target: TargetError | null;
  portion: 'tooLong' | null;
}

export interface CategoryDraftContext {
  /** Every other category, hidden and archived ones included. */
  otherCategories: readonly Category[];
  /** Returns every name of a category: both translations for a built-in that was not renamed. */
  listNames: (category: Category) => readonly string[];
  /** The original texts of a built-in: `name` and `portion` in the current language, `names` in each. */
  builtInTexts?: { name: string; names: readonly string[]; portion: string };
}

function validateName(name: string, context: CategoryDraftContext): CategoryNameError | null {
  const { otherCategories, listNames, builtInTexts } = context;
  const followsLanguage = builtInTexts && getCustomText(name, builtInTexts.name) === null;
  const existingCategory = findItemByName(
    followsLanguage ? builtInTexts.names : [name],
    otherCategories,
    listNames,
  );
  return (
    validateNameLength(name, MAX_CATEGORY_NAME_LENGTH) ??
    (existingCategory ? { type: 'duplicate', existingCategory } : null)
  );
}

export function validateCategoryDraft(draft: CategoryDraft, context: CategoryDraftContext): CategoryErrors {
  return {
    name: validateName(draft.name, context),
    target: validateTarget(parseDecimal(draft.targetText)),
    portion: isPortionTooLong(draft.portion) ? 'tooLong' : null,
  };
}

/** Returns the fields to store for a valid `draft`. */
export function toCategoryFields(
  { name, targetText, portion, ...otherFields }: CategoryDraft,
  { builtInTexts }: Pick<CategoryDraftContext, 'builtInTexts'>,
): CategoryFields {
  return {
    ...otherFields,
    customName: getCustomText(name, builtInTexts?.name),
    target: getNearestTarget(targetText),
    defaultPortion: getCustomText(portion, builtInTexts?.portion),
  };
}
