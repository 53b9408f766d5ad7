import { Icon, resolveIconName, useSwatchColors } from '../../design-system';
import type { CategoryValue } from '../../domain/chartData';
import type { Category } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { Legend } from './Legend';

export function CategoryIcon({ category, size }: { category: Category; size: number }) {
  const { solid } = useSwatchColors(category.color);
  return <Icon name={resolveIconName(category.icon)} size={size} tintColor={solid} />;
}

/** Names the icon and color of each category. `showValues` adds each value after its name. */
export function CategoryLegend({
  items,
  showValues,
}: {
  items: readonly CategoryValue[];
  showValues?: boolean;
}) {
  const { formatNumber, getCategoryName } = useLocale();

  return (
    <Legend
      items={items.map(({ category, value }) => ({
        id: category.id,
        symbol: <CategoryIcon category={category} size={14} />,
        label: getCategoryName(category),
        valueText: showValues ? formatNumber(value) : undefined,
      }))}
    />
  );
}
