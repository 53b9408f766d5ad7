import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Icon, PressableSurface, Text } from '../../design-system';
import { findCategory } from '../../domain/categories';
import type { Food } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

interface FoodChoiceRowProps {
  food: Food;
  /** A food of any other category shows that category in place of its measure. */
  currentCategoryId: string;
  isSelected: boolean;
  onSelect: (food: Food) => void;
}

export function FoodChoiceRow({ food, currentCategoryId, isSelected, onSelect }: FoodChoiceRowProps) {
  const { t } = useTranslation();
  const { getFoodName, getFoodPortion, getCategoryName } = useLocale();
  const styles = useStyles();
  const otherCategory = useDiaryState((state) =>
    food.categoryId === currentCategoryId ? undefined : findCategory(state.categories, food.categoryId),
  );
  const detail = otherCategory
    ? t('entries.sheet.otherCategory', { category: getCategoryName(otherCategory) })
    : getFoodPortion(food)?.measure;

  return (
    <PressableSurface
      role="radio"
      feedback="highlight"
      aria-label={getFoodName(food)}
      aria-valuetext={detail}
      aria-checked={isSelected}
      onPress={() => onSelect(food)}
      style={styles.row}
    >
      {isSelected && <Icon name="check" size={18} color="primary" />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.text} color={isSelected ? 'primary' : 'textPrimary'}>
          {getFoodName(food)}
        </Text>
        <Text
          style={styles.text}
          variant={otherCategory ? 'captionBold' : 'caption'}
          color={otherCategory ? 'primary' : 'textSecondary'}
        >
          {detail}
        </Text>
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
    minHeight: sizes.listRow,
    paddingVertical: spacing[2],
    paddingHorizontal: spacing[4],
  },
  text: { maxWidth: '100%' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[3],
  },
}));
