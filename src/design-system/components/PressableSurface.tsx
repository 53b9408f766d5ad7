import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  /** `opacity` suits buttons; `highlight` changes the background and suits rows and cards. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows that it is pressed. */
export function PressableSurface({ feedback = 'opacity', style, ...pressableProps }: PressableSurfaceProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, opacities }) => ({
  opacity: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.surfacePressed },
}));
