import { useEffect } from 'react';
import { useSharedValue, withSpring, type SharedValue, type WithSpringConfig } from 'react-native-reanimated';

import { motion } from '../tokens/primitives';

/** Returns a shared value that starts at `targetValue` and springs to each later one. */
export function useSpringValue(
  targetValue: number,
  springConfig: WithSpringConfig = motion.springs.progress,
): SharedValue<number> {
  const value = useSharedValue(targetValue);

  useEffect(() => {
    value.set(withSpring(targetValue, springConfig));
  }, [value, targetValue, springConfig]);

  return value;
}
