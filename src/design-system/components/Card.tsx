import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { PressableSurface } from './PressableSurface';

interface CardProps extends ViewProps {
  /** Set to false for rows that reach the card's edges. */
  padded?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ padded = true, onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];

  return onPress ? (
    <PressableSurface feedback="highlight" onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, borderCurve: 'continuous' },
  padded: { padding: spacing[4] },
  clipped: { overflow: 'hidden' },
}));
