import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, PressableSurface, ProgressRing, Text } from '../../design-system';
import type { DayCompletion } from '../../domain/dayProgress';
import type { LocalDate } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

interface DayRingProps extends DayCompletion {
  weekday: number;
  isSelected: boolean;
  isFuture: boolean;
}

const DayRing = memo(function DayRing({
  date,
  completionRatio,
  weekday,
  isSelected,
  isFuture,
}: DayRingProps) {
  const { t } = useTranslation();
  const { formatLongDate, formatWeekday } = useLocale();
  const styles = useStyles();
  const { selectDate } = useDiaryActions();
  const longDate = formatLongDate(date);
  return (
    <PressableSurface
      aria-label={
        isFuture
          ? longDate
          : t('today.dayCompletion', { date: longDate, percent: Math.round(completionRatio * 100) })
      }
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={() => selectDate(date)}
      style={[styles.day, isFuture && styles.futureDay]}
    >
      <ProgressRing progress={completionRatio} fillColor={isSelected ? 'primaryContainer' : undefined}>
        <Text variant="captionBold" color={isSelected ? 'primary' : 'textSecondary'} scaleRole="compact">
          {formatWeekday(weekday, 'narrow')}
        </Text>
      </ProgressRing>
      {isSelected && <View style={styles.selectionDot} />}
    </PressableSurface>
  );
});

interface WeekStripProps {
  /** Monday first. */
  days: readonly DayCompletion[];
  selectedDate: LocalDate;
  currentDate: LocalDate;
}

export function WeekStrip({ days, selectedDate, currentDate }: WeekStripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {days.map((day, index) => (
        <DayRing
          key={index}
          {...day}
          weekday={index + 1}
          isSelected={day.date === selectedDate}
          isFuture={day.date > currentDate}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  strip: { flexDirection: 'row', marginHorizontal: -spacing[1] },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  futureDay: { opacity: opacities.disabled },
  selectionDot: {
    position: 'absolute',
    bottom: -3,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
