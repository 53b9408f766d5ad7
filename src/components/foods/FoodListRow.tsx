import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment, ListRow } from '../../design-system';
import { findCategory } from '../../domain/categories';
import { getArchivedStatus } from '../../domain/foods';
import type { Food } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { RestoreButton } from '../common/RestoreButton';

interface FoodListRowProps {
  food: Food;
  /** The row's index and the number of rows in its section. */
  index: number;
  rowCount: number;
}

export const FoodListRow = memo(function FoodListRow({ food, index, rowCount }: FoodListRowProps) {
  const { t } = useTranslation();
  const { getCategoryName, getFoodName } = useLocale();
  const { updateFood } = useDiaryActions();
  const category = useDiaryState(({ categories }) => findCategory(categories, food.categoryId));
  const name = getFoodName(food);
  const archivedStatus = getArchivedStatus(food);
  const detail = food.archived ? t(`foods.list.${archivedStatus}Status`) : food.servingNote;

  return (
    <CardSegment index={index} rowCount={rowCount}>
      <ListRow
        leading={category && <CategoryBadge category={category} size={36} />}
        title={name}
        subtitle={[category && getCategoryName(category), detail].filter(Boolean).join(' · ')}
        trailing={
          food.archived && (
            <RestoreButton
              placement="row"
              name={name}
              status={archivedStatus}
              onPress={() => updateFood(food.id, { archived: false })}
            />
          )
        }
        onPress={() => router.navigate({ pathname: '/foods/[foodId]', params: { foodId: food.id } })}
      />
    </CardSegment>
  );
});
