import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';

import { CardSegment, SearchField, SectionTitle, spacing, Text } from '../../design-system';
import { findCategory } from '../../domain/categories';
import { getCategoryProgress } from '../../domain/dayProgress';
import type { Category, Entry, Food, LocalDate } from '../../domain/types';
import { useDiary, useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import type { EntryFields } from '../../store/entriesSlice';
import { CategoryBadge } from '../common/CategoryBadge';
import { useLogActions } from '../common/useLogActions';
import { useProgressText } from '../common/useProgressText';
import { CreateFoodRow } from './CreateFoodRow';
import { EntryFormFooter } from './EntryFormFooter';
import { FoodChoiceChips } from './FoodChoiceChips';
import { FoodChoiceRow } from './FoodChoiceRow';
import { MealChips } from './MealChips';
import { ServingsStepper } from './ServingsStepper';
import { SheetLayout } from './SheetLayout';
import { useDayLabel } from './useDayLabel';
import { useFoodChoices } from './useFoodChoices';
import { useSheetSubmit } from './useSheetSubmit';

const DEFAULT_FIELDS: EntryFields = { foodId: null, servings: 1, meal: null };

interface EntryFormProps {
  initialCategory: Category;
  date: LocalDate;
  /** The entry to edit; undefined for a new one. */
  entry: Entry | undefined;
}

export function EntryForm({ initialCategory, date, entry }: EntryFormProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const getProgressText = useProgressText();
  const dayLabel = useDayLabel(date);
  const windowHeight = useWindowDimensions().height;
  const diary = useDiary();
  const { updateEntry, assignFoodToEntry } = useDiaryActions();
  const { addEntry } = useLogActions();
  const submitSheet = useSheetSubmit(date);
  const listRef = useRef<FlatList<Food>>(null);
  const searchOffsetRef = useRef(0);

  const [category, setCategory] = useState(initialCategory);
  const [{ foodId, servings, meal }, setFields] = useState<EntryFields>(entry ?? DEFAULT_FIELDS);
  const [query, setQuery] = useState('');
  const food = useDiaryState((state) => (foodId === null ? undefined : state.foodsById.get(foodId)));
  const { foods, isSearching } = useFoodChoices(category.id, query);
  const progress = getCategoryProgress(diary, category.id, date);
  const fields = { categoryId: category.id, foodId: food?.id ?? null, servings, meal };

  /** A search result from another category moves the entry to that category, until it is deselected. */
  function selectFood(selectedFood: Food): void {
    const isDeselected = selectedFood.id === foodId && !isSearching;
    setFields({ ...fields, foodId: isDeselected ? null : selectedFood.id });
    if (isDeselected) {
      setCategory(initialCategory);
    } else if (isSearching) {
      setCategory(findCategory(diary.categories, selectedFood.categoryId) ?? category);
    }
    setQuery('');
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function saveEntry(): void {
    if (!entry) {
      addEntry(fields, date);
    } else if (servings !== entry.servings || meal !== entry.meal || category.id !== entry.categoryId) {
      updateEntry(entry, fields);
    } else if (fields.foodId !== entry.foodId) {
      assignFoodToEntry(entry, fields.foodId);
    }
  }

  const controls = (
    <View style={styles.controls}>
      <ServingsStepper
        category={category}
        food={food}
        value={servings}
        onChange={(value) => setFields({ ...fields, servings: value })}
      />
      <MealChips value={meal} onChange={(value) => setFields({ ...fields, meal: value })} />
      <View onLayout={(event) => (searchOffsetRef.current = event.nativeEvent.layout.y)}>
        <SearchField
          label={t('entries.sheet.search')}
          clearLabel={t('common.clearSearch')}
          value={query}
          onChangeText={setQuery}
          onFocus={() => listRef.current?.scrollToOffset({ offset: searchOffsetRef.current })}
        />
      </View>
      {!isSearching && (
        <FoodChoiceChips key={category.id} category={category} selectedFood={food} onSelect={selectFood} />
      )}
      {foods.length > 0 && (
        <SectionTitle>{t(isSearching ? 'entries.sheet.results' : 'entries.sheet.allFoods')}</SectionTitle>
      )}
    </View>
  );

  return (
    <SheetLayout
      listRef={listRef}
      leading={<CategoryBadge category={category} />}
      title={getCategoryName(category)}
      subtitle={progress ? `${dayLabel} · ${getProgressText(progress).fraction}` : dayLabel}
      data={foods}
      extraData={foodId}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={controls}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={foods.length}>
          <FoodChoiceRow
            food={item}
            currentCategoryId={category.id}
            isSelected={item.id === foodId}
            onSelect={selectFood}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <Text variant="caption" color="textSecondary" style={styles.emptyText}>
          {t(isSearching ? 'entries.sheet.noResults' : 'entries.sheet.noFoods')}
        </Text>
      }
      ListFooterComponent={
        isSearching ? (
          // The height keeps the search field at the top while the results shrink.
          <View style={[styles.createRow, { minHeight: windowHeight / 2 }]}>
            <CreateFoodRow category={category} name={query} onSelect={selectFood} />
          </View>
        ) : undefined
      }
      footer={
        progress && (
          <EntryFormFooter
            progress={progress}
            fields={fields}
            entry={entry}
            onSubmit={() => submitSheet(saveEntry)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing[2], paddingBottom: spacing[2] },
  emptyText: { padding: spacing[1] },
  createRow: { paddingTop: spacing[2] },
});
