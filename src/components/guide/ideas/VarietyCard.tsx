import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, spacing, Text } from '../../../design-system';
import type { Category } from '../../../domain/types';
import type { WeekVariety } from '../../../domain/variety';
import { useDiaryState } from '../../../providers/DiaryProvider';
import { useLocale } from '../../../providers/LocaleProvider';
import { CategoryBadge } from '../../common/CategoryBadge';
import { formatFoodCountChange } from '../../common/formatFoodCountChange';
import { InlineLink } from '../InlineLink';
import { VarietyStrip, type CategoryFoods } from './VarietyStrip';

function CategoryFoodNames({ category, foods }: CategoryFoods) {
  const { t } = useTranslation();
  const { getCategoryName, getFoodName, sortFoodsByName } = useLocale();
  return (
    <View accessible style={styles.group}>
      <CategoryBadge category={category} size={32} />
      <View style={styles.groupTexts}>
        <Text variant="captionStrong">{getCategoryName(category)}</Text>
        <Text variant="caption" color="textSecondary">
          {sortFoodsByName(foods).map(getFoodName).join(', ') || t('guide.variety.noneInCategory')}
        </Text>
      </View>
    </View>
  );
}

/** The distinct foods of the current week. It names those of `selectedCategory`, or all of them on request. */
export function VarietyCard({
  variety,
  selectedCategory,
}: {
  variety: WeekVariety;
  selectedCategory?: Category;
}) {
  const { t } = useTranslation();
  const categories = useDiaryState((state) => state.categories);
  const foodsById = useDiaryState((state) => state.foodsById);
  const [isExpanded, setIsExpanded] = useState(false);
  const { categoryIdsByFoodId, foodCountChange } = variety;
  const foodCount = categoryIdsByFoodId.size;

  const groups = categories.map((category) => ({
    category,
    foods: [...categoryIdsByFoodId]
      .filter(([, categoryId]) => categoryId === category.id)
      .flatMap(([foodId]) => foodsById.get(foodId) ?? []),
  }));
  const namedGroups = groups.filter(({ category, foods }) =>
    selectedCategory ? category.id === selectedCategory.id : isExpanded && foods.length > 0,
  );

  function getCaption(): string {
    if (foodCount === 0) {
      return t('guide.variety.empty');
    }
    return foodCountChange === null ? '' : formatFoodCountChange(t, foodCountChange, 'currentWeek');
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.countLine}>
        <Text variant="display" scaleRole="control" tabular>
          {foodCount}
        </Text>
        <Text variant="bodyStrong" scaleRole="control" style={styles.countLabel}>
          {t('guide.variety.foodCount', { count: foodCount })}
        </Text>
      </View>
      <VarietyStrip groups={groups} highlightedCategoryId={selectedCategory?.id} />
      <View style={styles.captionLine}>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {getCaption()}
        </Text>
        {!selectedCategory && foodCount > 0 && (
          <InlineLink
            label={t('guide.variety.showFoods')}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {namedGroups.map((group) => (
        <CategoryFoodNames key={group.category.id} {...group} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing[3], paddingBottom: spacing[1] },
  countLine: { flexDirection: 'row', alignItems: 'center', gap: spacing[2], paddingBottom: spacing[2] },
  countLabel: { flex: 1 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  caption: { flex: 1, paddingVertical: spacing[3] },
  group: { flexDirection: 'row', gap: spacing[3], paddingBottom: spacing[3] },
  groupTexts: { flex: 1 },
});
