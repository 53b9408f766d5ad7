import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Callout,
  Chip,
  ChipGroup,
  FieldError,
  resolveIconName,
  SectionTitle,
  spacing,
} from '../../design-system';
import { findCategory } from '../../domain/categories';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import type { FoodForm } from './useFoodForm';

interface FoodCategoryPickerProps {
  form: FoodForm;
  /** The category of the stored food, which is offered even when it is archived. */
  savedCategoryId?: string;
}

export function FoodCategoryPicker({ form, savedCategoryId }: FoodCategoryPickerProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const categories = useDiaryState((state) => state.categories);
  const options = categories.filter(({ id, archived }) => !archived || id === savedCategoryId);
  const selectedCategory = findCategory(categories, form.draft.categoryId);
  const isMoved = savedCategoryId !== undefined && savedCategoryId !== form.draft.categoryId;

  return (
    <View style={styles.section}>
      <SectionTitle>{t('foods.editor.category')}</SectionTitle>
      {form.errors.category && form.isRejected && <FieldError message={t('foods.errors.category')} />}
      <ChipGroup role="radiogroup" aria-label={t('foods.editor.category')}>
        {options.map((category) => (
          <Chip
            key={category.id}
            role="radio"
            icon={resolveIconName(category.icon)}
            label={getCategoryName(category)}
            selected={category === selectedCategory}
            onPress={() => form.updateDraft({ categoryId: category.id })}
          />
        ))}
      </ChipGroup>
      {isMoved && selectedCategory && (
        <Callout
          icon="info"
          message={t('foods.editor.moveNote', { destination: getCategoryName(selectedCategory) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing[2] } });
