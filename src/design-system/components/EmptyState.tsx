import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../tokens/primitives';
import type { Action } from './action';
import { BrandMark } from './BrandMark';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import type { IconName } from './iconRegistry';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  body?: string;
  action?: Action;
  /** Replaces the citrus mark, for an error or a search without results. */
  icon?: IconName;
  /** Smaller artwork and padding, for use inside a card or a sheet. */
  compact?: boolean;
  /** Shown under the action. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const ARTWORK_PROGRESS_VALUES = [0.5];

/** Grows to fill its parent, and centers its content. */
export function EmptyState({ title, body, action, icon, compact = false, children, style }: EmptyStateProps) {
  return (
    <View style={[styles.container, compact && styles.compact, style]}>
      {icon ? (
        <IconBadge icon={icon} shape="circle" size={compact ? 56 : 88} />
      ) : (
        <BrandMark size={compact ? 80 : 144} progressValues={ARTWORK_PROGRESS_VALUES} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={compact ? 'bodyStrong' : 'heading'} align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text variant={compact ? 'caption' : 'body'} color="textSecondary" align="center">
            {body}
          </Text>
        )}
      </View>
      {action && (
        <Button variant="tonal" size={compact ? 'small' : 'regular'} style={styles.action} {...action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[5],
    padding: spacing[6],
  },
  compact: { gap: spacing[3], padding: spacing[4] },
  texts: { gap: spacing[1], width: '100%', maxWidth: 320 },
  action: { minWidth: 184, maxWidth: '100%' },
});
