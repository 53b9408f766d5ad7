import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { Icon } from './Icon';
import type { IconName } from './iconRegistry';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive';

interface ButtonProps extends Omit<PressableSurfaceProps, 'children' | 'feedback'> {
  label: string;
  variant?: ButtonVariant;
  /** `small` is 44 points high with a smaller label, for use inside a card. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Overrides the variant's label color, for a text button on a colored container. */
  labelColor?: ColorToken;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  tonal: 'primary',
  text: 'primary',
  destructive: 'onError',
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  labelColor = LABEL_COLORS[variant],
  disabled,
  busy = false,
  style,
  ...pressableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = disabled ? 'textSecondary' : labelColor;
  const disabledStyle = variant === 'text' ? styles.disabledText : styles.disabledFill;

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], styles[variant], disabled && disabledStyle, style]}
      {...pressableProps}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !busy && <Icon name={icon} size={size === 'small' ? 16 : 20} color={contentColor} />}
      <Text
        variant={size === 'small' ? 'captionBold' : 'bodyBold'}
        color={contentColor}
        scaleRole="control"
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[2],
    minWidth: sizes.touchTarget,
    paddingVertical: spacing[2],
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing[6] },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing[4] },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing[2] },
  destructive: { backgroundColor: colors.error },
  disabledFill: { backgroundColor: colors.surfaceVariant },
  disabledText: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
