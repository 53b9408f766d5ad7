import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '../../design-system';
import type { Category } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { useTargetText } from './useTargetText';

/** Opens the editor of `category`. */
export function CategoryListRow({ category, trailing }: { category: Category; trailing?: ReactNode }) {
  const { getCategoryName } = useLocale();
  const getTargetText = useTargetText();

  return (
    <ListRow
      leading={<CategoryBadge category={category} />}
      title={getCategoryName(category)}
      subtitle={getTargetText(category)}
      trailing={trailing}
      onPress={() =>
        router.navigate({ pathname: '/categories/[categoryId]', params: { categoryId: category.id } })
      }
    />
  );
}
