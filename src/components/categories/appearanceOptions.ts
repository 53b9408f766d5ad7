import { CATEGORY_ICON_NAMES, resolveIconName, SWATCHES, type IconName } from '../../design-system';
import type { Category } from '../../domain/types';

function sortUnusedFirst<Value>(values: readonly Value[], usedValues: readonly unknown[]): Value[] {
  return [
    ...values.filter((value) => !usedValues.includes(value)),
    ...values.filter((value) => usedValues.includes(value)),
  ];
}

/** Returns every category icon: the one of `category`, then those that no category uses, then the rest. */
export function listIconOptions(categories: readonly Category[], category?: Category): IconName[] {
  const icons = sortUnusedFirst(
    CATEGORY_ICON_NAMES,
    categories.map(({ icon }) => icon),
  );
  return category ? [...new Set([resolveIconName(category.icon), ...icons])] : icons;
}

/** Returns a color and an icon that no category uses, while one is left. */
export function getUnusedAppearance(categories: readonly Category[]): Pick<Category, 'color' | 'icon'> {
  const unusedSwatch = SWATCHES.find(({ hex }) => categories.every(({ color }) => color !== hex));
  const [icon = 'utensils'] = listIconOptions(categories);
  return { color: (unusedSwatch ?? SWATCHES[0]).hex, icon };
}
