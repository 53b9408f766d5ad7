import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../tokens/primitives';
import type { Action } from './action';
import { IconButton } from './IconButton';
import type { IconName } from './iconRegistry';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  /** A string is shown as a caption; an element is shown as it is. */
  subtitle?: ReactNode;
  /** The round button at the start; its icon defaults to a back chevron. */
  leadingAction?: Action & { icon?: IconName; disabled?: boolean };
  trailing?: ReactNode;
}

/** Includes the page margin. */
export function PageHeader({ title, subtitle, leadingAction, trailing }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingAction && <IconButton {...leadingAction} icon={leadingAction.icon ?? 'chevron-left'} />}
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
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
    minHeight: sizes.touchTarget + spacing[3],
    paddingTop: spacing[1],
    paddingBottom: spacing[2],
    paddingHorizontal: sizes.pageMargin,
  },
  // Both sides grow equally from one minimum width, which centers the title.
  side: { flexGrow: 1, flexDirection: 'row', minWidth: 68 },
  trailing: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, alignItems: 'center' },
});
