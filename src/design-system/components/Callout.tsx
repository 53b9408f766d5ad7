import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './iconRegistry';
import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface CalloutProps extends Pick<TextProps, 'scaleRole'> {
  message: string;
  title?: string;
  /** A screen reader speaks an `error` when it appears. */
  tone?: 'info' | 'error';
  icon?: IconName;
  action?: Action;
  /** `below` leaves the full width to the message, and suits a long action label. */
  actionPosition?: 'end' | 'below';
  style?: StyleProp<ViewStyle>;
}

const TONES = {
  info: { defaultIcon: 'lightbulb', color: 'onInfoContainer' },
  error: { defaultIcon: 'circle-alert', color: 'onErrorContainer' },
} as const;

export function Callout({
  message,
  title,
  tone = 'info',
  icon,
  action,
  actionPosition = 'end',
  style,
  ...textProps
}: CalloutProps) {
  const styles = useStyles();
  const { defaultIcon, color } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  const actionButton = action && (
    <Button variant="text" size="small" labelColor={color} style={styles[actionPosition]} {...action} />
  );

  return (
    <View style={[styles.callout, styles[tone], style]}>
      <Icon name={icon ?? defaultIcon} size={18} color={color} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="captionBold" color={color} scaleRole={textProps.scaleRole}>
            {title}
          </Text>
        )}
        <Text role={isError ? 'alert' : undefined} variant="caption" color={color} {...textProps}>
          {message}
        </Text>
        {actionPosition === 'below' && actionButton}
      </View>
      {actionPosition === 'end' && actionButton}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2] + spacing[0.5],
    paddingHorizontal: spacing[4],
    borderRadius: radii.large,
    borderCurve: 'continuous',
  },
  info: { backgroundColor: colors.infoContainer },
  error: { backgroundColor: colors.errorContainer },
  texts: { flex: 1, paddingVertical: spacing[2] + spacing[0.5] },
  // Negative margins cancel the button's padding, which aligns its label with the text.
  end: { maxWidth: '40%', marginEnd: -spacing[2] },
  below: { alignSelf: 'flex-start', marginStart: -spacing[2], marginBottom: -spacing[2] },
}));
