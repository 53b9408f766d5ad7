import { StyleSheet, View } from 'react-native';

import { useSwatchColors } from '../theme/swatchColors';
import { Icon } from './Icon';
import type { IconName } from './iconRegistry';

interface IconBadgeProps {
  icon: IconName;
  /** Stored hex of a swatch. Defaults to the primary color. */
  color?: string;
  size?: number;
  shape?: 'square' | 'circle';
}

const ICON_SIZE_RATIO = 0.55;
const RADIUS_RATIOS = { square: 0.33, circle: 0.5 };

export function IconBadge({ icon, color, size = 40, shape = 'square' }: IconBadgeProps) {
  const { solid, track } = useSwatchColors(color);
  const borderRadius = size * RADIUS_RATIOS[shape];

  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor: track }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} tintColor={solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
