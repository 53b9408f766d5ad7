import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '../tokens/primitives';
import { BrandMark } from './BrandMark';
import { Text } from './Text';

const ROTATION_DURATION_MS = 2400;

/** Grows to fill its parent, and centers the rotating citrus mark over `label`. */
export function LoadingState({ label }: { label: string }) {
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    angle.set(withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1));
  }, [angle]);

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      <Animated.View style={rotationStyle}>
        <BrandMark size={56} />
      </Animated.View>
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[4],
    padding: spacing[6],
  },
});
