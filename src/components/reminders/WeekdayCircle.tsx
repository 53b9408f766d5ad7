import { View } from 'react-native';

import { createThemedStyles, Text } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';

interface WeekdayCircleProps {
  weekday: number;
  size: 'small' | 'large';
  /** `muted` is a selected day of a reminder that is off. */
  tone: 'selected' | 'muted' | 'unselected';
}

const TEXT_COLORS = { selected: 'onPrimary', muted: 'textPrimary', unselected: 'textSecondary' } as const;

/** Decorative: the enclosing control supplies the accessible name. */
export function WeekdayCircle({ weekday, size, tone }: WeekdayCircleProps) {
  const styles = useStyles();
  const { formatWeekday } = useLocale();
  return (
    <View style={[styles.circle, styles[size], styles[tone]]}>
      <Text
        variant={size === 'small' ? 'microStrong' : 'bodyStrong'}
        color={TEXT_COLORS[tone]}
        scaleRole="compact"
      >
        {formatWeekday(weekday, 'narrow')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  small: { width: 24 },
  large: { width: '90%', maxWidth: 42 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  muted: { borderColor: colors.outline, backgroundColor: colors.surfaceVariant },
  unselected: { borderColor: colors.outlineVariant },
}));
