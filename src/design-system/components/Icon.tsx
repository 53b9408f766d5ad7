import { memo } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { ICONS, type IconName } from './iconRegistry';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A resolved color, such as a swatch's `solid`. Overrides `color`. */
  tintColor?: string;
  strokeWidth?: number;
}

/** Decorative: the enclosing control or text supplies the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textPrimary',
  tintColor,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  return <LucideIcon aria-hidden size={size} color={tintColor ?? colors[color]} strokeWidth={strokeWidth} />;
});
