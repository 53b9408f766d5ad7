import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { motion } from '../tokens/primitives';
import type { Action } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface SnackbarProps extends ViewProps {
  /** A string, or strings and nested `Text` elements. */
  message: ReactNode;
  action?: Action;
  /** Shown under the message, such as a line of chips with `variant="snackbar"`. */
  children?: ReactNode;
}

const ENTERING = FadeInDown.duration(motion.durations.medium);
const EXITING = FadeOutDown.duration(motion.durations.short);

/** Animates when it mounts and unmounts. The caller positions it with `style` and owns its timer and its announcement. */
export function Snackbar({ message, action, children, style, ...viewProps }: SnackbarProps) {
  const styles = useStyles();

  return (
    <Animated.View entering={ENTERING} exiting={EXITING} style={[styles.snackbar, style]} {...viewProps}>
      <View style={styles.messageRow}>
        <Text color="onSnackbar" scaleRole="control" style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="text" labelColor="snackbarAction" style={styles.action} {...action} />}
      </View>
      {!!children && <View style={styles.chips}>{children}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  snackbar: {
    paddingVertical: spacing[0.5],
    paddingHorizontal: sizes.pageMargin,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[1], minHeight: sizes.touchTarget },
  message: { flex: 1, paddingVertical: spacing[2] },
  action: { marginEnd: -spacing[2] },
  chips: { marginBottom: spacing[2], borderRadius: radii.large },
}));
