import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Text } from '../../design-system';
import { getScoreSeries, type ChartWeekCount, type ScorePoint } from '../../domain/chartData';
import { getUnscoredReason } from '../../domain/unscoredReason';
import { useDiary } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useWeekAxisLabel } from './AxisLabels';
import { ChartCard } from './ChartCard';
import { useCardContentWidth } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { Legend } from './Legend';
import { PERCENTAGE_LABEL_WIDTH, PercentageAxis } from './PercentageAxis';
import { ScoreLine, ScoreMarker } from './ScoreLine';
import { SelectedValue } from './SelectedValue';

export function ScoreChart({ weekCount }: { weekCount: ChartWeekCount }) {
  const { t } = useTranslation();
  const { formatDateRange } = useLocale();
  const diary = useDiary();
  const points = useMemo(() => getScoreSeries(diary, weekCount), [diary, weekCount]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const columnWidth = (useCardContentWidth() - PERCENTAGE_LABEL_WIDTH) / points.length;
  const renderWeekLabel = useWeekAxisLabel(points.length);
  const title = t('charts.score.title');

  if (points.every((point) => !point.score)) {
    const hasNoTargets = points.some((point) => getUnscoredReason(point) === 'noTargets');
    return (
      <ChartCard title={title}>
        <EmptyState
          compact
          icon="target"
          title={t(hasNoTargets ? 'week.unscored.noTargets' : 'charts.score.emptyTitle')}
          body={t('charts.score.emptyBody')}
        />
      </ChartCard>
    );
  }

  function formatPoint(point: ScorePoint): string {
    if (!point.score) {
      const reason = getUnscoredReason(point);
      return t(reason === 'noEntries' ? 'charts.score.noEntries' : `week.unscored.${reason}`);
    }
    return t(point.isCompleted ? 'charts.score.completedWeekValue' : 'charts.score.currentWeekValue', {
      ...point.score,
      percentage: t('charts.percentage', { value: point.metPercentage }),
    });
  }

  const columns = points.map((point, index) => ({
    id: point.range.startDate,
    title: formatDateRange(point.range),
    valueText: formatPoint(point),
    axisLabel: renderWeekLabel(point.range.startDate, index),
  }));
  const selectionProps = { columns, selectedId, onSelect: setSelectedId };

  return (
    <ChartCard title={title}>
      <View style={styles.plot}>
        <PercentageAxis />
        <ChartPlot {...selectionProps} columnWidth={columnWidth}>
          <ScoreLine points={points} columnWidth={columnWidth} />
        </ChartPlot>
      </View>
      <SelectedValue {...selectionProps} chartTitle={title} />
      <Legend
        items={[
          { id: 'completed', symbol: <ScoreMarker isCompleted />, label: t('charts.score.completedWeek') },
          {
            id: 'current',
            symbol: <ScoreMarker isCompleted={false} />,
            label: t('charts.score.currentWeek'),
          },
        ]}
      />
      {points.some((point) => !point.score) && (
        <Text variant="caption" color="textSecondary">
          {t('charts.score.gapNote')}
        </Text>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: { paddingStart: PERCENTAGE_LABEL_WIDTH },
});
