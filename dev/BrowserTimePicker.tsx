import { radii, spacing, typography, useTheme } from '../src/design-system';
import { isValidTime } from '../src/domain/reminders';
import type { TimePickerProps } from '../src/services/types';

export function BrowserTimePicker({ time, labels, colorScheme, onChange }: TimePickerProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.bodyLarge;
  return (
    <input
      type="time"
      aria-label={labels.picker}
      defaultValue={time}
      onChange={({ target }) => isValidTime(target.value) && onChange(target.value)}
      style={{
        margin: spacing[4],
        marginTop: 0,
        padding: spacing[3],
        border: 'none',
        borderRadius: radii.medium,
        color: colors.textPrimary,
        backgroundColor: colors.surfaceVariant,
        colorScheme,
        fontFamily,
        fontSize,
      }}
    />
  );
}
