import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';

import { CardSegment, SearchField, SectionTitle, spacing, Text } from '../../design-system';
import { getCategoryProgress } from '../../domain/dayProgress';
import type { Food } from '../../domain/types';
import { useDiary } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { useProgressText } from '../common/useProgressText';
import { CreateFoodRow } from './CreateFoodRow';
import { EntryFormFooter } from './EntryFormFooter';
import { FoodChoiceChips } from './FoodChoiceChips';
import { FoodChoiceRow } from './FoodChoiceRow';
import { MealChips } from './MealChips';
import { ServingsStepper } from './ServingsStepper';
import { SheetLayout } from './SheetLayout';
import { useDayLabel } from './useDayLabel';
import { useEntryDraft, type EntryDraftOptions } from './useEntryDraft';
import { useSheetSubmit } from './useSheetSubmit';

export function EntryForm({ initialCategory, date, entry }: EntryDraftOptions) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const getProgressText = useProgressText();
  const dayLabel = useDayLabel(date);
  const windowHeight = useWindowDimensions().height;
  const diary = useDiary();
  const submitSheet = useSheetSubmit(date);
  const listRef = useRef<FlatList<Food>>(null);
  const searchOffsetRef = useRef(0);

  const draft = useEntryDraft({ initialCategory, date, entry });
  const { category, food, fields, foods, query, isSearching } = draft;
  const progress = getCategoryProgress(diary, category.id, date);

  function selectFood(pressedFood: Food): void {
    draft.selectFood(pressedFood);
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const controls = (
    <View style={styles.controls}>
      <ServingsStepper
        category={category}
        food={food}
        value={fields.servings}
        onChange={(servings) => draft.updateFields({ servings })}
      />
      <MealChips value={fields.meal} onChange={(meal) => draft.updateFields({ meal })} />
      <View onLayout={(event) => (searchOffsetRef.current = event.nativeEvent.layout.y)}>
        <SearchField
          label={t('entries.sheet.search')}
          clearLabel={t('common.clearSearch')}
          value={query}
          onChangeText={draft.setQuery}
          onSubmitEditing={() => isSearching && draft.canSave && food && selectFood(food)}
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
      extraData={fields.foodId}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={controls}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={foods.length}>
          <FoodChoiceRow
            food={item}
            currentCategoryId={category.id}
            isSelected={item.id === fields.foodId}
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
            canSave={draft.canSave}
            onSubmit={() => submitSheet(draft.saveEntry)}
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
