import { View } from 'react-native';

import { createThemedStyles, Text } from '../../design-system';
import { getWeekday } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

interface WeekdayLabelsProps {
  dates: readonly LocalDate[];
  currentDate: LocalDate;
  /** The distance from the start of the grid to its first day. */
  offset: number;
}

/** Decorative: the button of each day supplies its accessible name. */
export function WeekdayLabels({ dates, currentDate, offset }: WeekdayLabelsProps) {
  const styles = useStyles();
  const { formatDayOfMonth, formatWeekday } = useLocale();

  return (
    <View aria-hidden style={[styles.row, { marginStart: offset }]}>
      {dates.map((date) => {
        const isCurrentDate = date === currentDate;
        return (
          <View key={date} style={[styles.day, isCurrentDate && styles.currentDay]}>
            <Text variant="micro" color={isCurrentDate ? 'onPrimary' : 'textSecondary'} scaleRole="compact">
              {formatWeekday(getWeekday(date), 'narrow')}
            </Text>
            <Text
              variant="captionStrong"
              color={isCurrentDate ? 'onPrimary' : 'textPrimary'}
              scaleRole="compact"
            >
              {formatDayOfMonth(date)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', paddingVertical: spacing[0.5] },
  day: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: spacing[0.5],
    paddingVertical: spacing[1],
    borderRadius: radii.medium,
  },
  currentDay: { backgroundColor: colors.primary },
}));
