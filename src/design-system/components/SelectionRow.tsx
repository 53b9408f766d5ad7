import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import { RowLayout, type RowContentProps } from './RowLayout';

type SelectionRowProps = Omit<RowContentProps, 'leading'> & { checked: boolean };

function SelectionIndicator({ shape, checked }: { shape: 'square' | 'circle'; checked: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.indicator, styles[shape], checked && styles.checked]}>
      {checked && <Icon name="check" size={16} strokeWidth={3} color="onPrimary" />}
    </View>
  );
}

export function CheckboxRow({
  checked,
  onCheckedChange,
  ...contentProps
}: SelectionRowProps & { onCheckedChange: (checked: boolean) => void }) {
  return (
    <RowLayout
      role="checkbox"
      aria-checked={checked}
      onPress={() => onCheckedChange(!checked)}
      leading={<SelectionIndicator shape="square" checked={checked} />}
      {...contentProps}
    />
  );
}

export function RadioRow({ checked, ...rowProps }: SelectionRowProps & { onPress: () => void }) {
  return (
    <RowLayout
      role="radio"
      aria-checked={checked}
      leading={<SelectionIndicator shape="circle" checked={checked} />}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  square: { borderRadius: radii.small },
  circle: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
