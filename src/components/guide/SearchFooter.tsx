import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListGroup, ListRow, useAnnouncement } from '../../design-system';
import { MAX_FOOD_NAME_LENGTH } from '../../domain/foodValidation';
import { normalizeName } from '../../domain/names';
import { openMixedDishesQuestion, openNewFoodEditor } from './guideNavigation';

/** Offers to add `query` as a food. Without results it is the whole no-results state. */
export function SearchFooter({ query, resultCount }: { query: string; resultCount: number }) {
  const { t } = useTranslation();
  const name = [...normalizeName(query)].slice(0, MAX_FOOD_NAME_LENGTH).join('');
  const noResultsTitle = t('guide.search.noResultsTitle', { query: name });
  const addFood = () => openNewFoodEditor({ name });
  useAnnouncement(t('guide.search.resultCount', { count: resultCount }));

  if (resultCount > 0) {
    return (
      <ListGroup title={t('guide.search.moreTitle')}>
        <ListRow icon="plus" title={t('guide.addFood')} onPress={addFood} />
        <ListRow icon="utensils" title={t('guide.search.mixedDishes')} onPress={openMixedDishesQuestion} />
      </ListGroup>
    );
  }
  // The compact layout keeps both actions above the keyboard.
  return (
    <EmptyState
      compact
      icon="search-x"
      title={noResultsTitle}
      body={t('guide.search.noResultsBody')}
      action={{ label: t('guide.addFood'), onPress: addFood }}
    >
      <Button
        variant="text"
        size="small"
        label={t('guide.search.mixedDishes')}
        onPress={openMixedDishesQuestion}
      />
    </EmptyState>
  );
}
