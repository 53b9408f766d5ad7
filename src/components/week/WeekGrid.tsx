import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, PressableSurface, radii, spacing } from '../../design-system';
import { listDates } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import type { WeekProgress } from '../../domain/weekProgress';
import { useLocale } from '../../providers/LocaleProvider';
import { useOpenDay } from './useOpenDay';
import { useWeekText } from './useWeekText';
import { WeekdayLabels } from './WeekdayLabels';
import { WeekGridRow } from './WeekGridRow';

const INLINE_LABEL_WIDTH = 128;

/** Below this window width, in points at the default font size, labels move above their cells. */
const MIN_INLINE_WINDOW_WIDTH = 375;

/** The weekday labels repeat at this row interval, so that a long grid shows them while scrolled. */
const ROWS_PER_HEADER = 10;

export function WeekGrid({ progress, currentDate }: { progress: WeekProgress; currentDate: LocalDate }) {
  const { t } = useTranslation();
  const { formatLongDate } = useLocale();
  const { formatRowTotal, describeRow } = useWeekText(progress);
  const { width, fontScale } = useWindowDimensions();
  const openDay = useOpenDay();
  const labelWidth = width / fontScale >= MIN_INLINE_WINDOW_WIDTH ? INLINE_LABEL_WIDTH : 0;
  const dates = listDates(progress.range);

  return (
    <Card style={styles.card}>
      <View>
        <View style={[styles.dayButtons, { start: labelWidth }]}>
          {dates.map((date) => (
            <PressableSurface
              key={date}
              feedback="highlight"
              aria-label={formatLongDate(date)}
              accessibilityHint={t('week.grid.openDayHint')}
              disabled={date > currentDate}
              onPress={() => openDay(date)}
              style={styles.dayButton}
            />
          ))}
        </View>
        <View style={styles.rows}>
          {progress.rows.map((row, index) => (
            <Fragment key={row.category.id}>
              {index % ROWS_PER_HEADER === 0 && (
                <WeekdayLabels dates={dates} currentDate={currentDate} offset={labelWidth} />
              )}
              <WeekGridRow
                row={row}
                totalText={formatRowTotal(row)}
                description={describeRow(row)}
                labelWidth={labelWidth}
              />
            </Fragment>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing[3], paddingBottom: spacing[2] },
  dayButtons: { position: 'absolute', top: 0, bottom: 0, end: 0, flexDirection: 'row' },
  dayButton: { flex: 1, borderRadius: radii.medium },
  // Touches pass through the rows to the day buttons behind them.
  rows: { pointerEvents: 'none' },
});
