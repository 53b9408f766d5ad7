import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  FooterBar,
  Screen,
  SectionTitle,
  usePageContentStyle,
} from '../../design-system';
import { getWeekRange } from '../../domain/dates';
import { getCategoryProgress } from '../../domain/dayProgress';
import { getEntriesOnDate } from '../../domain/entries';
import { useDiary, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { getSelectedDate } from '../../store/dateSlice';
import { BackHeader } from '../common/BackHeader';
import { MonthGate } from '../common/MonthGate';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { openLogSheet } from '../common/openLogSheet';
import { SNACKBAR_CLEARANCE, UndoSnackbar } from '../common/UndoSnackbar';
import { CategoryProgressCard } from './CategoryProgressCard';
import { EntryRow } from './EntryRow';

/** The entries of one category on the day that Today shows. */
export function DayEntriesScreen() {
  const { t } = useTranslation();
  const { formatLongDate, getCategoryName } = useLocale();
  const contentStyle = usePageContentStyle(true);
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const diary = useDiary();
  const date = useDiaryState(getSelectedDate);
  const progress = getCategoryProgress(diary, categoryId, date);
  if (!progress) {
    return (
      <NotFoundScreen title={t('entries.unknownCategory.title')} body={t('entries.unknownCategory.body')} />
    );
  }

  const name = getCategoryName(progress.category);
  const entries = getEntriesOnDate(diary.entriesByMonth, date).filter(
    (entry) => entry.categoryId === categoryId,
  );

  return (
    <Screen>
      <BackHeader
        title={name}
        trailing={
          <Button
            variant="text"
            label={t('common.edit')}
            aria-label={t('entries.editCategory', { name })}
            onPress={() => router.navigate({ pathname: '/categories/[categoryId]', params: { categoryId } })}
          />
        }
      />
      <MonthGate range={getWeekRange(date)}>
        <View style={styles.body}>
          <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
            <CategoryProgressCard progress={progress} isCurrentDate={date === diary.currentDate} />
            <SectionTitle>{formatLongDate(date)}</SectionTitle>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
            {entries.length === 0 && (
              <EmptyState compact title={t('entries.emptyTitle')} body={t('entries.emptyBody')} />
            )}
          </ScrollView>
          <UndoSnackbar />
        </View>
        <FooterBar>
          <Button
            icon="plus"
            label={t('entries.addToCategory', { name })}
            onPress={() => openLogSheet({ categoryId, date })}
          />
        </FooterBar>
      </MonthGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
