import { Switch as NativeSwitch, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { opacities, sizes } from '../tokens/primitives';
import { PressableSurface } from './PressableSurface';
import { RowLayout, type RowContentProps } from './RowLayout';

interface SwitchState {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch as a decoration; the enclosing control has the role and the larger touch target. */
function SwitchIndicator({ value }: Pick<SwitchState, 'value'>) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.indicator}>
      <NativeSwitch
        value={value}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.switchThumb}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}

/** A switch for the `trailing` slot of a row that has an action of its own. `label` is its accessible name. */
export function Switch({ label, value, onValueChange, disabled }: SwitchState & { label: string }) {
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <SwitchIndicator value={value} />
    </PressableSurface>
  );
}

/** A row that toggles when any part of it is pressed. */
export function SwitchRow({
  value,
  onValueChange,
  ...contentProps
}: SwitchState & Omit<RowContentProps, 'value'>) {
  return (
    <RowLayout
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      indicator={<SwitchIndicator value={value} />}
      {...contentProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: opacities.disabled },
});
