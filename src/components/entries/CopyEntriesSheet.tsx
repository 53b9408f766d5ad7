import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CheckboxRow, EmptyState, IconBadge, ListGroup, spacing } from '../../design-system';
import { addCalendarDays } from '../../domain/dates';
import { getEntriesOnDate, isEntryAvailable, listAlreadyCopiedEntries } from '../../domain/entries';
import { MEALS, type DateRange, type Entry, type LocalDate, type Meal } from '../../domain/types';
import { useDiary, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { navigateBack } from '../common/navigateBack';
import { useEntryName } from '../common/useEntryName';
import { useLogActions } from '../common/useLogActions';
import { MealChips } from './MealChips';
import { SheetDateGate } from './SheetDateGate';
import { SheetLayout } from './SheetLayout';
import { useSheetSubmit } from './useSheetSubmit';

function getCopyRange(date: LocalDate): DateRange {
  return { startDate: addCalendarDays(date, -1), endDate: date };
}

function CopyEntriesForm({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { formatLongDate, formatNumber, getCategoryName } = useLocale();
  const getEntryName = useEntryName();
  const { categories, entriesByMonth, currentDate } = useDiary();
  const { copyEntriesToDate } = useLogActions();
  const submitSheet = useSheetSubmit(date);
  const [mealFilter, setMealFilter] = useState<Meal | null>(null);
  const foodsById = useDiaryState((state) => state.foodsById);

  const sourceDate = getCopyRange(date).startDate;
  const sourceEntries = getEntriesOnDate(entriesByMonth, sourceDate);
  const copiedEntries = listAlreadyCopiedEntries(sourceEntries, getEntriesOnDate(entriesByMonth, date));
  // A second copy, or an entry of a hidden food or category, is added only on request.
  const [uncheckedIds, setUncheckedIds] = useState(() =>
    sourceEntries
      .filter((entry) => copiedEntries.includes(entry) || !isEntryAvailable(entry, categories, foodsById))
      .map((entry) => entry.id),
  );
  const usedMeals = MEALS.filter((meal) => sourceEntries.some((entry) => entry.meal === meal));
  const groups = categories
    .map((category) => ({
      category,
      entries: sourceEntries.filter(
        (entry) => entry.categoryId === category.id && (mealFilter === null || entry.meal === mealFilter),
      ),
    }))
    .filter((group) => group.entries.length > 0);
  const listedEntries = groups.flatMap((group) => group.entries);
  const checkedEntries = listedEntries.filter((entry) => !uncheckedIds.includes(entry.id));
  const hasCheckedEntries = checkedEntries.length > 0;

  function getSubtitle(entry: Entry): string | undefined {
    const mealText = entry.meal && t(`common.meals.${entry.meal}`);
    const copiedText = copiedEntries.includes(entry) && t('entries.copy.alreadyCopied');
    return [mealText, copiedText].filter(Boolean).join(' · ') || undefined;
  }

  function setEntriesChecked(entries: readonly Entry[], isChecked: boolean): void {
    const ids = entries.map((entry) => entry.id);
    setUncheckedIds(isChecked ? uncheckedIds.filter((id) => !ids.includes(id)) : [...uncheckedIds, ...ids]);
  }

  return (
    <SheetLayout
      leading={<IconBadge icon="repeat" />}
      title={t(date === currentDate ? 'today.copyFromYesterday' : 'today.copyFromPreviousDay')}
      subtitle={formatLongDate(sourceDate)}
      data={groups}
      keyExtractor={(group) => group.category.id}
      ListHeaderComponent={
        usedMeals.length > 0 ? (
          <MealChips
            meals={usedMeals}
            nullLabel={t('entries.copy.allMeals')}
            value={mealFilter}
            onChange={setMealFilter}
          />
        ) : undefined
      }
      renderItem={({ item: { category, entries } }) => (
        <ListGroup title={getCategoryName(category)} style={styles.group}>
          {entries.map((entry) => (
            <CheckboxRow
              key={entry.id}
              title={getEntryName(entry)}
              subtitle={getSubtitle(entry)}
              value={formatNumber(entry.servings)}
              checked={checkedEntries.includes(entry)}
              onCheckedChange={(isChecked) => setEntriesChecked([entry], isChecked)}
            />
          ))}
        </ListGroup>
      )}
      ListEmptyComponent={
        <EmptyState
          title={t('entries.copy.emptyTitle')}
          body={t('entries.copy.emptyBody', { date: formatLongDate(sourceDate) })}
          action={{ label: t('common.back'), onPress: navigateBack }}
        />
      }
      footer={
        groups.length > 0 && (
          <View style={styles.footer}>
            <Button
              variant="text"
              label={t(hasCheckedEntries ? 'entries.copy.selectNone' : 'entries.copy.selectAll')}
              onPress={() => setEntriesChecked(listedEntries, !hasCheckedEntries)}
            />
            <Button
              label={t('entries.copy.add', { count: checkedEntries.length })}
              disabled={!hasCheckedEntries}
              onPress={() => submitSheet(() => copyEntriesToDate(checkedEntries, date))}
              style={styles.addButton}
            />
          </View>
        )
      }
    />
  );
}

/** Copies the checked entries of the previous day to the day of the `date` parameter. */
export function CopyEntriesSheet() {
  return <SheetDateGate getRange={getCopyRange}>{(date) => <CopyEntriesForm date={date} />}</SheetDateGate>;
}

const styles = StyleSheet.create({
  group: { marginTop: spacing[2] },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  addButton: { flex: 1 },
});
