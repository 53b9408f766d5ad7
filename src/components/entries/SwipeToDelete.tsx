import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeOut,
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, Icon, motion } from '../../design-system';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;

const EXITING = FadeOut.duration(motion.durations.short);
const LAYOUT_TRANSITION = LinearTransition.duration(motion.durations.medium);

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The test ID of the pan gesture. */
  testID: string;
  children: ReactNode;
}

/** Calls `onDelete` when `children` are released past DELETE_DISTANCE to the left. Yields to vertical scrolling. */
export function SwipeToDelete({ onDelete, testID, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  const panGesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(Math.min(translationX, 0));
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && translationX <= -DELETE_DISTANCE) {
        offset.set(withTiming(-windowWidth, { duration: motion.durations.short }));
        scheduleOnRN(onDelete);
      } else {
        offset.set(withSpring(0, motion.springs.selection));
      }
    },
  });

  return (
    <Animated.View exiting={EXITING} layout={LAYOUT_TRANSITION}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Icon name="trash" size={22} color="onError" />
      </Animated.View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: spacing[8],
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
