import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../design-system';
import { getVarietySeries, type ChartWeekCount } from '../../domain/chartData';
import { getWeekday, getWeekRange } from '../../domain/dates';
import { useDiary } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { UnnamedServingsRow } from '../common/UnnamedServingsRow';
import { AxisText, useWeekAxisLabel } from './AxisLabels';
import { CategoryBars } from './CategoryBars';
import { CategoryLegend } from './CategoryLegend';
import { ChartCard } from './ChartCard';
import { useCardContentWidth } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { SelectedValue } from './SelectedValue';

export function VarietyChart({ weekCount }: { weekCount: ChartWeekCount }) {
  const { t } = useTranslation();
  const { formatDateRange, formatLongDate, formatWeekday, getCategoryName } = useLocale();
  const diary = useDiary();
  const series = useMemo(() => getVarietySeries(diary, weekCount), [diary, weekCount]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { bars, interval, entriesWithoutFood } = series;
  const columnWidth = useCardContentWidth() / bars.length;
  const renderWeekLabel = useWeekAxisLabel(bars.length);
  const title = t('charts.variety.title');

  const footer = entriesWithoutFood.length > 0 && (
    <UnnamedServingsRow
      entriesWithoutFood={entriesWithoutFood}
      range={getWeekRange(diary.currentDate, weekCount)}
    />
  );

  if (series.foodCount === 0) {
    return (
      <ChartCard title={title} footer={footer}>
        <EmptyState compact title={t('charts.variety.emptyTitle')} body={t('charts.variety.emptyBody')} />
      </ChartCard>
    );
  }

  const columns = bars.map(({ range, foodCount, categoryCounts }, index) => ({
    id: range.startDate,
    title: interval === 'day' ? formatLongDate(range.startDate) : formatDateRange(range),
    valueText: t('charts.variety.foodCount', { count: foodCount }),
    breakdownText: categoryCounts
      .map(({ category, value }) => `${getCategoryName(category)} ${value}`)
      .join(', '),
    disabled: range.startDate > diary.currentDate,
    axisLabel:
      interval === 'day' ? (
        <AxisText>{formatWeekday(getWeekday(range.startDate), 'short')}</AxisText>
      ) : (
        renderWeekLabel(range.startDate, index)
      ),
  }));
  const selectionProps = { columns, selectedId, onSelect: setSelectedId };
  const selectedBar = bars.find((bar) => bar.range.startDate === selectedId);

  return (
    <ChartCard title={title} total={{ value: series.foodCount, weekCount }} footer={footer}>
      <ChartPlot {...selectionProps} columnWidth={columnWidth}>
        <CategoryBars
          bars={bars.map((bar) => (bar.foodCount > 0 ? bar.categoryCounts : null))}
          columnWidth={columnWidth}
        />
      </ChartPlot>
      <SelectedValue {...selectionProps} chartTitle={title} />
      <CategoryLegend items={(selectedBar ?? series).categoryCounts} showValues />
    </ChartCard>
  );
}
