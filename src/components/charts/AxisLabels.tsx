import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, type TextProps } from '../../design-system';
import type { LocalDate } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

/** Above this column count, dates no longer fit side by side. */
const MAX_LABELED_COLUMN_COUNT = 4;

/** Of each three columns the middle one is labeled, which keeps its date inside the plot. */
const COLUMNS_PER_LABEL = 3;

export function AxisText(textProps: TextProps) {
  return <Text variant="micro" color="textSecondary" scaleRole="compact" numberOfLines={1} {...textProps} />;
}

/** Returns the label renderer of an axis of `columnCount` weeks, the last of which is the current one. */
export function useWeekAxisLabel(columnCount: number): (weekStart: LocalDate, index: number) => ReactNode {
  const { t } = useTranslation();
  const { formatAxisDate } = useLocale();

  return function renderWeekLabel(weekStart, index) {
    if (columnCount > MAX_LABELED_COLUMN_COUNT && index % COLUMNS_PER_LABEL !== 1) {
      return null;
    }
    return <AxisText>{index === columnCount - 1 ? t('charts.soFar') : formatAxisDate(weekStart)}</AxisText>;
  };
}
