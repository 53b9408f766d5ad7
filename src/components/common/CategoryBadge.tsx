import { IconBadge, resolveIconName } from '../../design-system';
import type { Category } from '../../domain/types';

export function CategoryBadge({
  category,
  size,
}: {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
}) {
  return <IconBadge icon={resolveIconName(category.icon)} color={category.color} size={size} />;
}
