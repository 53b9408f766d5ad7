import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, ListGroup, SectionTitle, spacing } from '../../design-system';
import type { Category } from '../../domain/types';
import { CategoryListRow } from './CategoryListRow';
import { ReorderRow } from './ReorderRow';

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
        {categories.map((category) =>
          isReordering && canReorder ? (
            <ReorderRow key={category.id} category={category} categories={categories} />
          ) : (
            <CategoryListRow key={category.id} category={category} />
          ),
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing[2] },
  title: { flex: 1, paddingTop: spacing[3], paddingBottom: spacing[3] },
});
