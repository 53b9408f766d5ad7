import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { motion } from '../tokens/primitives';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';
import { useSpringValue } from './useSpringValue';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Each option has the role `radio`. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useSpringValue(selectedIndex, motion.springs.selection);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${thumbIndex.get() * 100}%` }] }));

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <Animated.View style={[styles.thumbFrame, { width: `${100 / options.length}%` }, thumbStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, index) => (
        <PressableSurface
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="captionStrong"
            color={index === selectedIndex ? 'primary' : 'textSecondary'}
            scaleRole="control"
            align="center"
          >
            {option.label}
          </Text>
        </PressableSurface>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: radii.card - 3, backgroundColor: colors.surface },
  segment: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, padding: spacing[2] },
}));
