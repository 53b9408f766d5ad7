import { type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseTextInput, createThemedStyles, Text, useFocusState } from '../../design-system';

interface TargetInputProps extends Omit<ComponentProps<typeof BaseTextInput>, 'variant'> {
  value: string;
  isInvalid: boolean;
}

/** A large number field that is as wide as its text. */
export function TargetInput({ isInvalid, ...inputProps }: TargetInputProps) {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);

  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <Text aria-hidden variant="display" scaleRole="control" numberOfLines={1} style={styles.sizingText}>
        {inputProps.value || '0'}
      </Text>
      <BaseTextInput
        variant="display"
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
        {...focusHandlers}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: {
    // Holds "12.5", so that stepping does not resize the field.
    minWidth: 88,
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.medium,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  sizingText: { paddingVertical: spacing[1], paddingHorizontal: spacing[2] + spacing[0.5], opacity: 0 },
  input: { width: '100%', textAlign: 'center' },
}));
