import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeTitle, ScrollScreen, SegmentedControl } from '../../design-system';
import { CHART_WEEK_COUNTS, getChartDataRange, type ChartWeekCount } from '../../domain/chartData';
import { useDiaryState } from '../../providers/DiaryProvider';
import { MonthGate } from '../common/MonthGate';
import { ChartList } from './ChartList';

export function ChartsScreen() {
  const { t } = useTranslation();
  const currentDate = useDiaryState((state) => state.currentDate);
  const [weekCount, setWeekCount] = useState<ChartWeekCount>(1);
  const dataRange = getChartDataRange(currentDate, weekCount);

  return (
    <ScrollScreen hasTabBar>
      <LargeTitle>{t('common.tabs.charts')}</LargeTitle>
      <SegmentedControl
        label={t('charts.rangeLabel')}
        options={CHART_WEEK_COUNTS.map((value) => ({ value, label: t(`charts.ranges.${value}`) }))}
        value={weekCount}
        onChange={setWeekCount}
      />
      <MonthGate range={dataRange}>
        {/* The key resets the selections and the chart library's cached geometry for each range. */}
        <ChartList
          key={`${weekCount}:${dataRange.endDate}`}
          weekCount={weekCount}
          onSelectRange={setWeekCount}
        />
      </MonthGate>
    </ScrollScreen>
  );
}
