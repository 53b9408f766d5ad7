import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServingsSeries, type ChartWeekCount } from '../../domain/chartData';
import { sumBy } from '../../domain/numbers';
import { useDiary } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBars } from './CategoryBars';
import { CategoryIcon, CategoryLegend } from './CategoryLegend';
import { ChartCard } from './ChartCard';
import { useCardContentWidth } from './chartLayout';
import { ChartPlot } from './ChartPlot';
import { SelectedValue } from './SelectedValue';

const MIN_COLUMN_WIDTH = 28;

/** When the columns overflow, half of one stays visible at the edge to show that the plot scrolls. */
function getColumnWidth(plotWidth: number, columnCount: number): number {
  const maxVisibleCount = Math.floor(plotWidth / MIN_COLUMN_WIDTH);
  return plotWidth / (columnCount > maxVisibleCount ? maxVisibleCount - 1.5 : columnCount);
}

/** Requires at least one entry in the range. */
export function ServingsChart({ weekCount }: { weekCount: ChartWeekCount }) {
  const { t } = useTranslation();
  const { formatServings, getCategoryName } = useLocale();
  const diary = useDiary();
  const series = useMemo(() => getServingsSeries(diary, weekCount), [diary, weekCount]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const columnWidth = getColumnWidth(useCardContentWidth(), series.length);
  const title = t('charts.servings.title');

  const columns = series.map(({ category, value, percentage }) => ({
    id: category.id,
    title: getCategoryName(category),
    valueText: t('charts.servings.share', {
      servings: formatServings(value),
      percentage: t('charts.percentage', { value: percentage }),
    }),
    axisLabel: <CategoryIcon category={category} size={18} />,
  }));
  const selectionProps = { columns, selectedId, onSelect: setSelectedId };

  return (
    <ChartCard title={title} total={{ value: sumBy(series, ({ value }) => value), weekCount }}>
      <ChartPlot {...selectionProps} columnWidth={columnWidth}>
        <CategoryBars bars={series.map((bar) => [bar])} columnWidth={columnWidth} />
      </ChartPlot>
      <SelectedValue {...selectionProps} chartTitle={title} />
      <CategoryLegend items={series} />
    </ChartCard>
  );
}
