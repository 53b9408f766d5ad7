import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, sizes, spacing } from '../tokens/primitives';
import { Icon } from './Icon';
import type { IconName } from './iconRegistry';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row; it moves under a title that leaves no room for it. */
  value?: string;
  icon?: IconName;
  /** A decorative element before the title, such as an `IconBadge`. */
  leading?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  /** Defaults to `title`. */
  'aria-label'?: string;
}

interface RowLayoutProps extends RowContentProps, Pick<PressableSurfaceProps, 'role' | 'aria-checked'> {
  /** A decorative element at the end of the row. */
  indicator?: ReactNode;
  onPress?: () => void;
}

/** The layout and accessibility that `ListRow`, `SwitchRow`, `CheckboxRow` and `RadioRow` share. */
export function RowLayout({
  title,
  subtitle,
  value,
  icon,
  leading,
  destructive,
  indicator,
  disabled,
  onPress,
  ...accessibilityProps
}: RowLayoutProps) {
  const rowStyle = [styles.row, disabled && styles.disabled];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={destructive ? 'error' : 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.wrapped}>
          <Text variant="bodyStrong" color={destructive ? 'error' : 'textPrimary'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.wrapped}>
            {value}
          </Text>
        )}
      </View>
      {indicator}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityProps['aria-label']} style={rowStyle}>
        {content}
      </View>
    );
  }

  const { 'aria-label': label, ...stateProps } = accessibilityProps;
  const details = [subtitle, value].filter(Boolean).join(', ');
  // VoiceOver reads only the state as the value of a switch.
  const detailProps =
    stateProps.role === 'switch' ? { accessibilityHint: details } : { 'aria-valuetext': details };

  return (
    <PressableSurface
      feedback="highlight"
      aria-label={label ?? title}
      {...(label === undefined && details !== '' && detailProps)}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
      {...stateProps}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: sizes.listRow,
    paddingVertical: spacing[2],
    paddingHorizontal: spacing[4],
  },
  disabled: { opacity: opacities.disabled },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[3],
    paddingVertical: spacing[0.5],
  },
  wrapped: { maxWidth: '100%' },
});
