import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, IconButton, ListGroup, SectionTitle, spacing } from '../../design-system';
import type { Category } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryListRow } from './CategoryListRow';

interface MoveButtonsProps {
  category: Category;
  /** The active categories, `category` among them. */
  categories: readonly Category[];
}

const DIRECTIONS = [
  { offset: -1, icon: 'arrow-up', labelKey: 'categories.list.moveUp' },
  { offset: 1, icon: 'arrow-down', labelKey: 'categories.list.moveDown' },
] as const;

function MoveButtons({ category, categories }: MoveButtonsProps) {
  const { t } = useTranslation();
  const { moveCategory } = useDiaryActions();
  const name = useLocale().getCategoryName(category);
  const index = categories.indexOf(category);

  function moveToIndex(destinationIndex: number): void {
    const destination = categories[destinationIndex];
    if (destination) {
      moveCategory(category.id, destination.id);
      AccessibilityInfo.announceForAccessibility(
        t('categories.list.moved', { name, position: destinationIndex + 1, total: categories.length }),
      );
    }
  }

  return DIRECTIONS.map(({ offset, icon, labelKey }) => (
    <IconButton
      key={icon}
      variant="plain"
      iconColor="primary"
      icon={icon}
      label={t(labelKey, { name })}
      disabled={!categories[index + offset]}
      onPress={() => moveToIndex(index + offset)}
    />
  ));
}

/** The categories on Today, with a mode that reorders them. */
export function ActiveCategoryList({ categories }: { categories: readonly Category[] }) {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);

  if (categories.length === 0) {
    return (
      <Card>
        <EmptyState compact title={t('categories.list.emptyTitle')} body={t('categories.list.emptyBody')} />
      </Card>
    );
  }

  const canReorder = categories.length > 1;

  return (
    <View>
      <View style={styles.heading}>
        <SectionTitle style={styles.title}>{t('categories.list.active')}</SectionTitle>
        {canReorder && (
          <Button
            variant="text"
            size="small"
            label={t(isReordering ? 'categories.list.finishReorder' : 'categories.list.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </View>
      <ListGroup>
        {categories.map((category) => (
          <CategoryListRow
            key={category.id}
            category={category}
            trailing={
              isReordering && canReorder && <MoveButtons category={category} categories={categories} />
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing[2] },
  title: { flex: 1, paddingTop: spacing[3], paddingBottom: spacing[3] },
});
