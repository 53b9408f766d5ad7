import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Card } from './Card';
import { Stepper, type StepperProps } from './Stepper';
import { Text } from './Text';

interface StepperCardProps extends StepperProps {
  /** The formatted `value`. */
  valueText: string;
  unit: string;
  caption?: string;
}

/** A large number with its unit and caption, beside a `Stepper`. */
export function StepperCard({ valueText, unit, caption, ...stepperProps }: StepperCardProps) {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <View style={styles.amount}>
          <Text variant="display" scaleRole="control">
            {valueText}
          </Text>
          <Text color="textSecondary" scaleRole="control">
            {unit}
          </Text>
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Stepper valueText={`${valueText} ${unit}`} {...stepperProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
    paddingVertical: spacing[3],
    paddingEnd: spacing[3],
  },
  texts: { flex: 1 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing[1] },
});
