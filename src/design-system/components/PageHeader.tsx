import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../tokens/primitives';
import type { Action } from './action';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  /** A string is shown as a caption; an element is shown as it is. */
  subtitle?: ReactNode;
  /** The round back button at the start. */
  leadingAction?: Action;
  trailing?: ReactNode;
}

/** Includes the page margin. */
export function PageHeader({ title, subtitle, leadingAction, trailing }: PageHeaderProps) {
  // Both sides take the width of the wider one, which centers the title.
  const [sideWidth, setSideWidth] = useState<number>(sizes.touchTarget);

  return (
    <View style={styles.header}>
      <View style={{ width: sideWidth }}>
        {leadingAction && <IconButton {...leadingAction} icon="chevron-left" />}
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" scaleRole="control" align="center">
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary" scaleRole="control" align="center">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={styles.trailing} onLayout={(event) => setSideWidth(event.nativeEvent.layout.width)}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[1],
    minHeight: sizes.touchTarget + spacing[3],
    paddingTop: spacing[1],
    paddingBottom: spacing[2],
    paddingHorizontal: sizes.pageMargin,
  },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.touchTarget },
  titles: { flex: 1, alignItems: 'center' },
});
