import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Divider, ListRow } from '../../design-system';
import { findCategory } from '../../domain/categories';
import type { Food } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { RestoreButton } from '../common/RestoreButton';

interface FoodListRowProps {
  food: Food;
  /** The first and the last row of a section draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
}

export const FoodListRow = memo(function FoodListRow({ food, isFirst, isLast }: FoodListRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getCategoryName, getFoodName, getFoodPortion } = useLocale();
  const { updateFood } = useDiaryActions();
  const category = useDiaryState(({ categories }) => findCategory(categories, food.categoryId));
  const name = getFoodName(food);
  const archivedStatus = food.builtIn ? 'hidden' : 'archived';
  const detail = food.archived ? t(`foods.list.${archivedStatus}Status`) : getFoodPortion(food)?.measure;

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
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
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: { overflow: 'hidden', borderCurve: 'continuous', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
