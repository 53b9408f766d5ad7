import { View } from 'react-native';

import { Text, useTheme } from '../src/design-system';

const BANNER_HEIGHT = 50;

export function AdPlaceholder() {
  const backgroundColor = useTheme().colors.surfaceVariant;
  return (
    <View style={{ height: BANNER_HEIGHT, alignItems: 'center', justifyContent: 'center', backgroundColor }}>
      <Text variant="caption" color="textSecondary">
        Ad placeholder
      </Text>
    </View>
  );
}

/** A banner whose ad did not load. */
export function FailedAd() {
  return <View style={{ height: 0 }} />;
}

/** Throws during render, to show the error boundary. */
export function CrashingAd(): never {
  throw new Error('scenario crash: injected render failure');
}
