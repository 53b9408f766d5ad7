import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Text } from '../../design-system';
import { findShortestRangeWithEntries, type ChartWeekCount } from '../../domain/chartData';
import { useDiary, useDiaryState } from '../../providers/DiaryProvider';
import { useOpenCurrentDate } from '../../providers/useOpenCurrentDate';
import { hasStoredEntries } from '../../store/storageSlice';
import { ScoreChart } from './ScoreChart';
import { ServingsChart } from './ServingsChart';
import { VarietyChart } from './VarietyChart';

interface ChartListProps {
  weekCount: ChartWeekCount;
  onSelectRange: (weekCount: ChartWeekCount) => void;
}

/** The three charts, or the empty state of the diary or of the range. */
export function ChartList({ weekCount, onSelectRange }: ChartListProps) {
  const { t } = useTranslation();
  const openCurrentDate = useOpenCurrentDate();
  const diary = useDiary();
  const hasEntries = useDiaryState(hasStoredEntries);
  const shortestWeekCount = useMemo(() => findShortestRangeWithEntries(diary), [diary]);

  const openTodayAction = { label: t('common.goToToday'), onPress: openCurrentDate };

  if (!hasEntries) {
    return <EmptyState title={t('charts.empty')} action={openTodayAction} />;
  }

  if (!shortestWeekCount || shortestWeekCount > weekCount) {
    const selectRangeAction = shortestWeekCount && {
      label: t(`charts.showRange.${shortestWeekCount}`),
      onPress: () => onSelectRange(shortestWeekCount),
    };
    return (
      <EmptyState
        title={t('charts.emptyRange.title')}
        body={t('charts.emptyRange.body')}
        action={selectRangeAction ?? openTodayAction}
      />
    );
  }

  return (
    <>
      <ServingsChart weekCount={weekCount} />
      <VarietyChart weekCount={weekCount} />
      <ScoreChart weekCount={weekCount} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('charts.hint')}
      </Text>
    </>
  );
}
