import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorToken } from '../tokens/colors';
import { Icon } from './Icon';
import type { IconName } from './iconRegistry';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

type IconButtonVariant = 'surface' | 'tonal' | 'plain';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children' | 'feedback'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `surface` sits on the page; `tonal` and `plain` sit on a card. */
  variant?: IconButtonVariant;
  iconColor?: ColorToken;
}

const ICON_COLORS: Record<IconButtonVariant, ColorToken> = {
  surface: 'textPrimary',
  tonal: 'primary',
  plain: 'textSecondary',
};

export function IconButton({
  icon,
  label,
  variant = 'surface',
  iconColor = ICON_COLORS[variant],
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <PressableSurface
      aria-label={label}
      disabled={disabled}
      style={[styles.button, variant !== 'plain' && styles[variant], disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={variant === 'plain' ? 20 : 22} color={iconColor} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, opacities, radii, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: opacities.disabled },
}));
