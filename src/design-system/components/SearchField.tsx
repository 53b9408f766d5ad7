import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { BaseTextInput, type InputProps } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFocusState } from './useFocusState';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name, and the default placeholder. */
  label: string;
  /** The accessible name of the clear button. */
  clearLabel: string;
}

export function SearchField({ label, clearLabel, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="textSecondary" />
      <BaseTextInput
        variant="body"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
        {...focusHandlers}
      />
      {inputProps.value !== '' && (
        <IconButton variant="plain" icon="x" label={clearLabel} onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing[4],
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: { flex: 1, minWidth: 0, paddingHorizontal: spacing[2] },
}));
