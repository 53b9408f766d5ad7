import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  IconButton,
  Screen,
  SearchField,
  SectionTitle,
  sizes,
  spacing,
  usePageContentStyle,
} from '../../design-system';
import { normalizeName } from '../../domain/names';
import type { Food } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useFoodSearch } from '../../providers/useFoodSearch';
import { BackHeader } from '../common/BackHeader';
import { useSectionListRef } from '../common/useSectionListRef';
import { EmptyFoodList } from './EmptyFoodList';
import { FoodFilterChips } from './FoodFilterChips';
import { FoodListRow } from './FoodListRow';
import { filterFoods, groupFoods, type FoodFilter, type FoodSection } from './foodSections';

const INITIAL_ROW_COUNT = 14;

export function ManageFoodsScreen() {
  const { t } = useTranslation();
  const contentStyle = usePageContentStyle(false);
  const { sortFoodsByName } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<FoodFilter>({ type: 'all' });
  const matches = useFoodSearch(query);
  const sortedFoods = useMemo(() => sortFoodsByName([...foodsById.values()]), [foodsById, sortFoodsByName]);
  const sections = useMemo(
    () => groupFoods(filterFoods(matches ?? sortedFoods, filter), matches !== null),
    [matches, sortedFoods, filter],
  );
  const categoryId = filter.type === 'category' ? filter.categoryId : '';
  const listRef = useSectionListRef<Food, FoodSection>(`${filter.type}/${categoryId}/${query}`);

  function openNewFood(name: string): void {
    router.navigate({ pathname: '/foods/new', params: { categoryId, name } });
  }

  return (
    <Screen>
      <BackHeader
        title={t('foods.list.title')}
        trailing={
          <IconButton
            variant="tonal"
            icon="plus"
            label={t('foods.editor.newTitle')}
            onPress={() => openNewFood('')}
          />
        }
      />
      <View style={styles.controls}>
        <SearchField
          label={t('foods.list.search')}
          clearLabel={t('common.clearSearch')}
          value={query}
          onChangeText={setQuery}
        />
        <FoodFilterChips filter={filter} onChange={setFilter} />
      </View>
      <SectionList
        ref={listRef}
        sections={sections}
        keyExtractor={(food) => food.id}
        renderItem={({ item, index, section }) => (
          <FoodListRow food={item} index={index} rowCount={section.data.length} />
        )}
        renderSectionHeader={({ section }) => (
          <SectionTitle style={styles.sectionTitle}>
            {t(`foods.list.sections.${section.key}`)} · {section.data.length}
          </SectionTitle>
        )}
        ListEmptyComponent={
          <EmptyFoodList
            query={normalizeName(query)}
            filter={filter}
            hasExcludedMatches={!!matches?.length}
            onAddFood={() => openNewFood(normalizeName(query))}
            onClearFilter={() => setFilter({ type: 'all' })}
          />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing[2], paddingHorizontal: sizes.pageMargin, paddingBottom: spacing[1] },
  content: { gap: 0 },
  sectionTitle: { paddingTop: spacing[3], paddingBottom: spacing[2] },
});
