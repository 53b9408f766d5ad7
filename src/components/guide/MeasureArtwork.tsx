import { View } from 'react-native';

import { createThemedStyles, Icon, useSwatchColors, type IconName } from '../../design-system';

const SIZE = 72;

/** An icon on a plain circle, for a card tinted with the swatch stored as `color`. */
export function MeasureArtwork({ icon, color }: { icon: IconName; color: string }) {
  const styles = useStyles();
  const { solid } = useSwatchColors(color);
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={SIZE / 2} strokeWidth={1.75} tintColor={solid} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
