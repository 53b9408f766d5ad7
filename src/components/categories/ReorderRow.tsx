import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, IconButton, spacing, Text } from '../../design-system';
import type { Category } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';

interface ReorderRowProps {
  category: Category;
  /** The active categories, `category` among them. */
  categories: readonly Category[];
}

const DIRECTIONS = [
  { offset: -1, icon: 'arrow-up', labelKey: 'categories.list.moveUp' },
  { offset: 1, icon: 'arrow-down', labelKey: 'categories.list.moveDown' },
] as const;

export function ReorderRow({ category, categories }: ReorderRowProps) {
  const { t } = useTranslation();
  const { moveCategory } = useDiaryActions();
  const name = useLocale().getCategoryName(category);
  const index = categories.indexOf(category);

  function moveToIndex(destinationIndex: number): void {
    const destination = categories[destinationIndex];
    if (destination) {
      moveCategory(category.id, destination.id);
      announceMessage(
        t('categories.list.moved', { name, position: destinationIndex + 1, total: categories.length }),
      );
    }
  }

  return (
    <View style={styles.row}>
      <CategoryBadge category={category} />
      <Text variant="bodyStrong" scaleRole="control" style={styles.name}>
        {name}
      </Text>
      {DIRECTIONS.map(({ offset, icon, labelKey }) => (
        <IconButton
          key={icon}
          variant="plain"
          iconColor="primary"
          icon={icon}
          label={t(labelKey, { name })}
          disabled={!categories[index + offset]}
          onPress={() => moveToIndex(index + offset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as a CategoryListRow, so that switching modes moves no row.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 59,
    paddingVertical: spacing[2],
    paddingStart: spacing[4],
    paddingEnd: spacing[1],
  },
  name: { flex: 1, paddingStart: spacing[3] },
});
