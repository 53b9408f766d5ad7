import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { useSwatchColors } from '../theme/swatchColors';
import { motion, radii, sizes } from '../tokens/primitives';
import { Icon } from './Icon';

interface AddButtonProps {
  /** The accessible name, and the test ID of the long-press gesture. */
  label: string;
  /** Stored hex of a swatch. Defaults to the primary color. */
  color?: string;
  variant?: 'solid' | 'tonal';
  onPress: () => void;
  onLongPress?: () => void;
  /** The name of the `longpress` accessibility action, which calls `onLongPress`. */
  longPressLabel?: string;
}

const LONG_PRESS_DURATION_MS = 350;
const PRESSED_SCALE = 0.86;

export function AddButton({
  label,
  color,
  variant = 'solid',
  onPress,
  onLongPress,
  longPressLabel,
}: AddButtonProps) {
  const { solid, track, onSolid } = useSwatchColors(color);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const isLongPressRef = useRef(false);

  function handlePressIn() {
    isLongPressRef.current = false;
    scale.set(withTiming(PRESSED_SCALE, { duration: motion.durations.short }));
  }

  function handleLongPress() {
    isLongPressRef.current = true;
    onLongPress?.();
  }

  function handlePress() {
    // The release that ends a long press is not a press.
    if (!isLongPressRef.current) {
      onPress();
    }
    // An accessibility click has no press-in to reset the flag.
    isLongPressRef.current = false;
  }

  const longPressGesture = useLongPressGesture({
    enabled: onLongPress !== undefined,
    minDuration: LONG_PRESS_DURATION_MS,
    runOnJS: true,
    testID: label,
    onActivate: handleLongPress,
  });

  return (
    <GestureDetector gesture={longPressGesture} touchAction="manipulation">
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: longPressLabel }]}
        onAccessibilityAction={() => onLongPress?.()}
        onPress={handlePress}
        onPressIn={handlePressIn}
        onPressOut={() => scale.set(withSpring(1, motion.springs.press))}
      >
        <Animated.View
          style={[styles.circle, { backgroundColor: variant === 'solid' ? solid : track }, scaleStyle]}
        >
          <Icon name="plus" size={24} strokeWidth={2.25} tintColor={variant === 'solid' ? onSolid : solid} />
        </Animated.View>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
