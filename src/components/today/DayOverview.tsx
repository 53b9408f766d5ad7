import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ListGroup, spacing } from '../../design-system';
import { getDayProgress } from '../../domain/dayProgress';
import type { LocalDate } from '../../domain/types';
import { useDiary } from '../../providers/DiaryProvider';
import { CategoryRow } from './CategoryRow';
import { DaySummary } from './DaySummary';
import { TipCard } from './TipCard';
import { WeekStrip } from './WeekStrip';

export function DayOverview({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const progress = getDayProgress(diary, date);

  return (
    <>
      <WeekStrip days={progress.weekCompletion} selectedDate={date} currentDate={diary.currentDate} />
      {progress.rows.length === 0 ? (
        <EmptyState
          title={t('today.allHidden.title')}
          body={t('today.allHidden.body')}
          action={{ label: t('today.allHidden.action'), onPress: () => router.navigate('/categories') }}
        />
      ) : (
        <>
          <DaySummary progress={progress} date={date} currentDate={diary.currentDate} />
          <TipCard />
          <ListGroup>
            {progress.rows.map((row) => (
              <CategoryRow key={row.category.id} {...row} />
            ))}
          </ListGroup>
          <Button
            variant="tonal"
            icon="repeat"
            label={t(date === diary.currentDate ? 'today.copyFromYesterday' : 'today.copyFromPreviousDay')}
            onPress={() => router.navigate({ pathname: '/copy-entries', params: { date } })}
            style={styles.copyButton}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginTop: spacing[1] },
});
