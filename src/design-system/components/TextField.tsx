import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { BaseTextInput, type InputProps } from './BaseTextInput';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { useFocusState } from './useFocusState';

interface TextFieldProps extends Omit<InputProps, 'style'> {
  /** Shown above the text, and the accessible name. */
  label: string;
  /** The formatted character count, such as "5 / 30". */
  counter?: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  helperText?: string;
  leading?: ReactNode;
}

export function TextField({ label, counter, error, helperText, leading, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);

  return (
    <View style={styles.container}>
      <View style={[styles.field, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <View style={styles.inputColumn}>
          <Text aria-hidden variant="caption" color="textSecondary" scaleRole="control" style={styles.label}>
            {label}
          </Text>
          <BaseTextInput
            variant={inputProps.value && !inputProps.multiline ? 'heading' : 'bodyLarge'}
            aria-label={label}
            accessibilityHint={error ?? helperText}
            style={styles.input}
            {...inputProps}
            {...focusHandlers}
          />
        </View>
        {counter !== undefined && (
          <Text variant="caption" color={error ? 'error' : 'textSecondary'} scaleRole="control" tabular>
            {counter}
          </Text>
        )}
      </View>
      {!!error && <FieldError message={error} />}
      {!error && helperText !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.helperText}>
          {helperText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing[2] },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    paddingHorizontal: spacing[4] - 1,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  inputColumn: { flex: 1 },
  label: { paddingTop: spacing[3] },
  // The input extends over the label, so that a tap on the label focuses it.
  input: { marginTop: -spacing[8], paddingTop: spacing[8] + spacing[0.5], paddingBottom: spacing[3] },
  helperText: { paddingHorizontal: spacing[4] },
}));
