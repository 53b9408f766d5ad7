import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SectionTitle } from '../../design-system';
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
import { UndoPage } from '../common/UndoPage';
import { CategoryProgressCard } from './CategoryProgressCard';
import { EntryRow } from './EntryRow';

/** The entries of one category on the day that Today shows. */
export function DayEntriesScreen() {
  const { t } = useTranslation();
  const { formatLongDate, getCategoryName } = useLocale();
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
    <UndoPage
      avoidsRowButtons
      header={
        <BackHeader
          title={name}
          trailing={
            <Button
              variant="text"
              label={t('common.edit')}
              aria-label={t('entries.editCategory', { name })}
              onPress={() =>
                router.navigate({ pathname: '/categories/[categoryId]', params: { categoryId } })
              }
            />
          }
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('entries.addToCategory', { name })}
          onPress={() => openLogSheet({ categoryId, date })}
        />
      }
    >
      <MonthGate range={getWeekRange(date)}>
        <CategoryProgressCard progress={progress} isCurrentDate={date === diary.currentDate} />
        <SectionTitle>{formatLongDate(date)}</SectionTitle>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <EmptyState compact title={t('entries.emptyTitle')} body={t('entries.emptyBody')} />
        )}
      </MonthGate>
    </UndoPage>
  );
}
