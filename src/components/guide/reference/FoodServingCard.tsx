import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createThemedStyles, resolveIconName, Text, useSwatchColors } from '../../../design-system';
import type { Category, Food } from '../../../domain/types';
import { useLocale } from '../../../providers/LocaleProvider';
import { LoggedThisWeekMark } from '../LoggedThisWeekMark';
import { MeasureArtwork } from '../MeasureArtwork';
import { useWeekFoodIds } from '../useWeekFoodIds';

/** States what one serving of `food` is: the user's note, the catalog's first line or the category's portion. */
export function FoodServingCard({ food, category }: { food: Food; category: Category }) {
  const { t } = useTranslation();
  const { getFoodPortion, getDefaultPortion, getCategoryName, formatServingAmount } = useLocale();
  const styles = useStyles();
  const { track } = useSwatchColors(category.color);
  const isLoggedThisWeek = useWeekFoodIds().has(food.id);

  function getServingTexts(): { measure: string; detail: string } {
    const portion = getFoodPortion(food);
    if (portion) {
      const { measure, servingLine } = portion;
      return { measure, detail: servingLine ? formatServingAmount(servingLine) : t('guide.food.ownNote') };
    }
    const categoryPortion = getDefaultPortion(category);
    return categoryPortion
      ? {
          measure: categoryPortion,
          detail: t('guide.food.categoryPortion', { name: getCategoryName(category) }),
        }
      : { measure: t('guide.food.noPortion'), detail: t('guide.food.addNote') };
  }

  const { measure, detail } = getServingTexts();

  return (
    <Card accessible style={[styles.card, { backgroundColor: track }]}>
      <MeasureArtwork icon={resolveIconName(category.icon)} color={category.color} />
      <Text variant="captionStrong" style={styles.label}>
        {t('guide.food.oneServing')}
      </Text>
      <Text variant="title" scaleRole="compact" align="center">
        {measure}
      </Text>
      <Text variant="bodyLarge" align="center">
        {detail}
      </Text>
      {isLoggedThisWeek && (
        <View style={styles.mark}>
          <LoggedThisWeekMark />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { alignItems: 'center', gap: spacing[1], padding: spacing[6] },
  label: { paddingTop: spacing[2] },
  mark: {
    marginTop: spacing[2],
    paddingVertical: spacing[1],
    paddingHorizontal: spacing[3],
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
