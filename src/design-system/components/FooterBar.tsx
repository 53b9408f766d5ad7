import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../tokens/primitives';

interface FooterBarProps extends ViewProps {
  /** Draws a line above the bar. */
  bordered?: boolean;
}

/** The area of a page's main button, above the home indicator. */
export function FooterBar({ bordered = true, style, ...viewProps }: FooterBarProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing[3];
  return <View style={[styles.bar, bordered && styles.bordered, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  bar: {
    gap: spacing[2],
    paddingTop: spacing[3],
    paddingHorizontal: sizes.pageMargin,
    backgroundColor: colors.background,
  },
  bordered: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
