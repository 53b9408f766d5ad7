import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import type { IconName } from './iconRegistry';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

interface ChipProps extends Omit<PressableSurfaceProps, 'children' | 'feedback' | 'role'> {
  label: string;
  selected?: boolean;
  /** Replaced by a check while the chip is selected. */
  icon?: IconName;
  variant?: 'default' | 'snackbar';
  /** A `button` reports `selected` as selected; a `radio` or `checkbox` reports it as checked. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  selected = false,
  icon,
  variant = 'default',
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const unselectedColor = variant === 'snackbar' ? 'onSnackbar' : 'textPrimary';
  const contentColor = selected ? 'primary' : unselectedColor;
  const iconName = selected ? 'check' : icon;

  return (
    <PressableSurface
      role={role}
      aria-label={label}
      {...(role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <View style={[styles.pill, styles[variant], selected && styles.selected]}>
        {iconName && <Icon name={iconName} size={16} color={contentColor} />}
        <Text variant="captionStrong" color={contentColor} scaleRole="control" style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  // The pill is 38 points high; the padding completes the touch target and separates wrapped lines.
  target: { maxWidth: '100%', paddingVertical: 3 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[1],
    minWidth: sizes.touchTarget,
    minHeight: 38,
    paddingVertical: spacing[1],
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  default: { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  snackbar: { backgroundColor: colors.snackbarChip, borderColor: colors.snackbarChip },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
