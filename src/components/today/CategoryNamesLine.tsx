import { StyleSheet, View } from 'react-native';

import { Text, useFontScale } from '../../design-system';

/** Average advance of a caption character, in points. */
const CHARACTER_WIDTH = 6.5;
const OVERFLOW_TEXT_LENGTH = ' +9'.length;

interface CategoryNamesLineProps {
  label: string;
  names: readonly string[];
  availableWidth: number;
}

/** Returns how many of `names` fit in `maxLength` characters with their overflow count; at least 1. */
function countFittingNames(names: readonly string[], maxLength: number): number {
  let nameCount = names.length;
  const getLength = () =>
    names.slice(0, nameCount).join(', ').length + (nameCount < names.length ? OVERFLOW_TEXT_LENGTH : 0);
  while (nameCount > 1 && getLength() > maxLength) {
    nameCount -= 1;
  }
  return nameCount;
}

/** "To go today: Vegetables, Dairy +3", always on one line so that the rows below never move. */
export function CategoryNamesLine({ label, names, availableWidth }: CategoryNamesLineProps) {
  const fontScale = useFontScale('control');
  const nameCount = countFittingNames(
    names,
    availableWidth / (CHARACTER_WIDTH * fontScale) - label.length - 1,
  );
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    scaleRole: 'control',
    numberOfLines: 1,
  } as const;

  return (
    <View accessible aria-label={`${label} ${names.join(', ')}`.trim()} style={styles.line}>
      <Text {...textProps} style={styles.names}>
        {`${label} ${names.slice(0, nameCount).join(', ')}`.trim()}
      </Text>
      {nameCount < names.length && <Text {...textProps}>{`\u00a0+${names.length - nameCount}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  names: { flexShrink: 1 },
});
