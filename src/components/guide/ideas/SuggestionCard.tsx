import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFoodDetails } from '../../../content/foodCatalog';
import { Card, spacing, Text, useFontScale } from '../../../design-system';
import type { FoodSuggestion } from '../../../domain/foodSuggestions';
import { useLocale } from '../../../providers/LocaleProvider';
import { CategoryBadge } from '../../common/CategoryBadge';
import { openFoodDetail } from '../guideNavigation';
import { LoggedThisWeekMark } from '../LoggedThisWeekMark';
import { ROW_BADGE_SIZE } from '../rows/rowMetrics';

const CARD_WIDTH = 160;

export function SuggestionCard({
  food,
  category,
  isLoggedThisWeek,
}: FoodSuggestion & { isLoggedThisWeek: boolean }) {
  const { t } = useTranslation();
  const { language, getFoodName, getCategoryName } = useLocale();
  const width = CARD_WIDTH * useFontScale('control');
  const caption = getFoodDetails(food.id, language)?.idea ?? food.servingNote ?? getCategoryName(category);

  return (
    <Card
      aria-label={getFoodName(food)}
      aria-valuetext={isLoggedThisWeek ? `${caption}, ${t('guide.loggedThisWeekSpoken')}` : caption}
      onPress={() => openFoodDetail(food.id)}
      style={{ width }}
    >
      <View style={styles.badge}>
        <CategoryBadge category={category} size={ROW_BADGE_SIZE} />
      </View>
      <Text variant="bodyStrong" scaleRole="control">
        {getFoodName(food)}
      </Text>
      <Text variant="caption" color="textSecondary" scaleRole="control">
        {caption}
      </Text>
      {isLoggedThisWeek && <LoggedThisWeekMark />}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { paddingBottom: spacing[2] },
});
