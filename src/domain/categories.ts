import { applyChanges } from './changes';
import { isValidTarget, updateTargetHistory } from './targets';
import {
  BUILT_IN_CATEGORY_IDS,
  type BuiltInCategoryId,
  type Category,
  type LocalDate,
  type TargetSetting,
} from './types';

/** The fields that the category editor sets. A null text leaves a built-in following the language. */
export type CategoryFields = Pick<
  Category,
  'customName' | 'color' | 'icon' | 'period' | 'target' | 'defaultPortion' | 'active'
>;

export type CategoryChanges = Partial<CategoryFields & Pick<Category, 'archived'>>;

export type BuiltInTargets = Record<BuiltInCategoryId, TargetSetting>;

interface CreationTime {
  currentDate: LocalDate;
  createdAt: string;
}

const BUILT_IN_APPEARANCE: Record<BuiltInCategoryId, Pick<Category, 'color' | 'icon' | 'active'>> = {
  vegetables: { color: '#468C40', icon: 'broccoli', active: true },
  fruits: { color: '#C96412', icon: 'apple', active: true },
  proteins: { color: '#CC4638', icon: 'fish', active: true },
  carbohydrates: { color: '#A77806', icon: 'wheat', active: true },
  legumes: { color: '#1B8A78', icon: 'bean', active: true },
  'healthy-fats': { color: '#7C8220', icon: 'avocado', active: true },
  'nuts-seeds': { color: '#94603A', icon: 'nut', active: true },
  dairy: { color: '#3379C2', icon: 'milk', active: true },
  water: { color: '#5B64CC', icon: 'glass-water', active: false },
};

export function getBuiltInDefaults(id: BuiltInCategoryId, defaultTargets: BuiltInTargets): CategoryFields {
  return { ...BUILT_IN_APPEARANCE[id], ...defaultTargets[id], customName: null, defaultPortion: null };
}

export function findCategory(categories: readonly Category[], id: string | undefined): Category | undefined {
  return categories.find((category) => category.id === id);
}

function assertValidCategory({ id, target, nameKey, customName }: Category): void {
  if (!isValidTarget(target)) {
    throw new RangeError(`target ${target} of category ${id} is not a multiple of 0.5 from 0 to 50`);
  }
  if (!(customName ?? nameKey)) {
    throw new RangeError(`category ${id} has an empty name`);
  }
}

/** Appends a category whose first target version starts on `currentDate`. */
export function appendCategory(
  categories: readonly Category[],
  id: string,
  fields: CategoryFields,
  { currentDate, createdAt }: CreationTime,
): readonly Category[] {
  const builtInId = BUILT_IN_CATEGORY_IDS.find((candidateId) => candidateId === id) ?? null;
  const category: Category = {
    id,
    ...fields,
    nameKey: builtInId,
    defaultPortionKey: builtInId,
    builtIn: builtInId !== null,
    archived: false,
    targetHistory: [
      { startDate: currentDate, period: fields.period, target: fields.active ? fields.target : 0 },
    ],
    sortOrder: (categories.at(-1)?.sortOrder ?? -1) + 1,
    createdAt,
  };
  assertValidCategory(category);
  return [...categories, category];
}

/** Returns `categories` itself when it already holds every built-in. */
export function appendMissingBuiltIns(
  categories: readonly Category[],
  defaultTargets: BuiltInTargets,
  creationTime: CreationTime,
): readonly Category[] {
  return BUILT_IN_CATEGORY_IDS.filter((id) => !findCategory(categories, id)).reduce(
    (result, id) => appendCategory(result, id, getBuiltInDefaults(id, defaultTargets), creationTime),
    categories,
  );
}

export function applyCategoryChanges(
  category: Category,
  changes: CategoryChanges,
  currentDate: LocalDate,
): Category {
  const changedCategory = applyChanges(category, changes);
  assertValidCategory(changedCategory);
  return updateTargetHistory(changedCategory, currentDate);
}

/** Sets the target of every built-in; custom categories and visibility are unchanged. */
export function applyBuiltInTargets(
  categories: readonly Category[],
  targets: BuiltInTargets,
  currentDate: LocalDate,
): Category[] {
  return categories.map((category) =>
    category.nameKey ? applyCategoryChanges(category, targets[category.nameKey], currentDate) : category,
  );
}

/** Moves `id` to the index of `destinationId` and renumbers `sortOrder`. A missing id moves nothing. */
export function reorderCategories(
  categories: readonly Category[],
  id: string,
  destinationId: string,
): Category[] {
  const destinationIndex = categories.findIndex((category) => category.id === destinationId);
  if (destinationIndex === -1) {
    return [...categories];
  }
  const reordered = categories.filter((category) => category.id !== id);
  reordered.splice(destinationIndex, 0, ...categories.filter((category) => category.id === id));
  return reordered.map((category, sortOrder) => ({ ...category, sortOrder }));
}
