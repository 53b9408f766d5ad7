import { StyleSheet } from 'react-native';

import { Icon, PressableSurface, sizes, spacing, Text, type Action } from '../../design-system';

/** A text button without side padding. With `isExpanded` it is a disclosure and shows a chevron. */
export function InlineLink({ label, onPress, isExpanded }: Action & { isExpanded?: boolean }) {
  return (
    <PressableSurface aria-label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.link}>
      <Text variant="captionBold" color="primary" scaleRole="control">
        {label}
      </Text>
      {isExpanded !== undefined && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="primary" />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing[0.5], minHeight: sizes.touchTarget },
});
