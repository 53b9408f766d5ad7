import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, spacing } from '../../design-system';
import type { FoodFilter } from './foodSections';

interface EmptyFoodListProps {
  /** Empty when nothing is searched. */
  query: string;
  filter: FoodFilter;
  /** True when `query` matches foods that `filter` excludes. */
  hasExcludedMatches: boolean;
  onAddFood: () => void;
  onClearFilter: () => void;
}

export function EmptyFoodList({
  query,
  filter,
  hasExcludedMatches,
  onAddFood,
  onClearFilter,
}: EmptyFoodListProps) {
  const { t } = useTranslation();
  const clearFilterAction = { label: t('foods.empty.showAll'), onPress: onClearFilter };

  if (query !== '') {
    return (
      <EmptyState
        compact
        icon="search-x"
        title={t('foods.empty.searchTitle', { query })}
        body={t(hasExcludedMatches ? 'foods.empty.filteredBody' : 'foods.empty.searchBody')}
        action={hasExcludedMatches ? clearFilterAction : { label: t('foods.empty.add'), onPress: onAddFood }}
        style={styles.search}
      />
    );
  }

  return filter.type === 'archived' ? (
    <EmptyState
      icon="eye-off"
      title={t('foods.empty.archivedTitle')}
      body={t('foods.empty.archivedBody')}
      action={clearFilterAction}
    />
  ) : (
    <EmptyState
      title={t('foods.empty.categoryTitle')}
      body={t('foods.empty.categoryBody')}
      action={{ label: t('foods.empty.addFirst'), onPress: onAddFood }}
    />
  );
}

const styles = StyleSheet.create({
  // The keyboard is open during a search and covers the center of the page.
  search: { justifyContent: 'flex-start', paddingTop: spacing[8] },
});
