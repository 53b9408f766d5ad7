import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/primitives';
import { IconButton } from './IconButton';

export interface StepperProps {
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  decrementLabel: string;
  incrementLabel: string;
  /** The formatted value, which a screen reader speaks with each button. */
  valueText?: string;
}

export function Stepper({
  value,
  min,
  max,
  step,
  onChange,
  decrementLabel,
  incrementLabel,
  valueText,
}: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tonal"
        icon="minus"
        label={decrementLabel}
        aria-valuetext={valueText}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
        style={styles.button}
      />
      <IconButton
        variant="tonal"
        icon="plus"
        label={incrementLabel}
        aria-valuetext={valueText}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing[3] },
  button: { width: spacing[12], height: spacing[12] },
});
