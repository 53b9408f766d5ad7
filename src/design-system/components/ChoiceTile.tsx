import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSwatchColors } from '../theme/swatchColors';
import { radii, sizes } from '../tokens/primitives';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import type { IconName } from './iconRegistry';
import { PressableSurface } from './PressableSurface';

interface ChoiceTileProps {
  /** The accessible name. */
  label: string;
  /** Stored hex of a swatch: the color that the tile offers, or the tint of its selected `icon`. */
  color: string;
  /** With an icon, the tile offers that icon instead of `color`. */
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_SIZE = 36;

function ColorChoice({ color, selected }: Pick<ChoiceTileProps, 'color' | 'selected'>) {
  const { solid, onSolid } = useSwatchColors(color);

  return (
    <View style={[styles.ring, { borderColor: selected ? solid : 'transparent' }]}>
      <View style={[styles.circle, { backgroundColor: solid }]}>
        {selected && <Icon name="check" strokeWidth={2.5} tintColor={onSolid} />}
      </View>
    </View>
  );
}

/** One radio button of a grid of colors or icons. */
export function ChoiceTile({ label, color, icon, selected, onPress, style }: ChoiceTileProps) {
  return (
    <PressableSurface
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.tile, style]}
    >
      {!icon && <ColorChoice color={color} selected={selected} />}
      {icon && selected && <IconBadge icon={icon} color={color} />}
      {icon && !selected && <Icon name={icon} size={22} color="textSecondary" />}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTENT_SIZE,
    height: CONTENT_SIZE,
    borderRadius: radii.pill,
  },
});
