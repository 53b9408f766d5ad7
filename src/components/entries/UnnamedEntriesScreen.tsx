import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Screen, usePageContentStyle } from '../../design-system';
import { countDaysBetween, DAYS_PER_WEEK, isLocalDate, RECENT_WEEK_COUNT } from '../../domain/dates';
import type { DateRange } from '../../domain/types';
import { getVariety } from '../../domain/variety';
import { useDiaryStore } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { BackHeader } from '../common/BackHeader';
import { MonthGate } from '../common/MonthGate';
import { navigateBack } from '../common/navigateBack';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { SNACKBAR_CLEARANCE, UndoSnackbar } from '../common/UndoSnackbar';
import { UnnamedEntryCard } from './UnnamedEntryCard';

function isSupportedRange({ startDate, endDate }: DateRange): boolean {
  return (
    isLocalDate(startDate) &&
    isLocalDate(endDate) &&
    startDate <= endDate &&
    countDaysBetween(startDate, endDate) < RECENT_WEEK_COUNT * DAYS_PER_WEEK
  );
}

function UnnamedEntryList({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const contentStyle = usePageContentStyle(false);
  const store = useDiaryStore();
  // Read once, so that a card stays in the list after its food is chosen and no chip moves.
  const [entries] = useState(() => getVariety(store.getState(), range).entriesWithoutFood.reverse());

  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.id}
      initialNumToRender={6}
      renderItem={({ item }) => <UnnamedEntryCard id={item.id} date={item.date} />}
      contentContainerStyle={[contentStyle, styles.content]}
      ListEmptyComponent={
        <EmptyState
          title={t('entries.unnamed.emptyTitle')}
          body={t('entries.unnamed.emptyBody')}
          action={{ label: t('common.back'), onPress: navigateBack }}
        />
      }
    />
  );
}

/** Lists the entries without a food between the `startDate` and `endDate` parameters, newest first. */
export function UnnamedEntriesScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const bottomInset = useSafeAreaInsets().bottom;
  const params = useLocalSearchParams();
  const range = { startDate: String(params.startDate), endDate: String(params.endDate) };
  if (!isSupportedRange(range)) {
    return <NotFoundScreen />;
  }

  return (
    <Screen>
      <BackHeader title={t('entries.unnamed.title')} subtitle={formatDateRange(range)} />
      <MonthGate range={range}>
        <UnnamedEntryList key={`${range.startDate}/${range.endDate}`} range={range} />
      </MonthGate>
      <UndoSnackbar bottomOffset={bottomInset} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
