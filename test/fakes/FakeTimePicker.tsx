import { TextInput } from 'react-native';

import { isValidTime } from '../../src/domain/reminders';
import type { TimePickerProps } from '../../src/services/types';

/** A text field that reports each complete `HH:mm` time. */
export function FakeTimePicker({ time, labels, onChange }: TimePickerProps) {
  return (
    <TextInput
      aria-label={labels.picker}
      defaultValue={time}
      onChangeText={(text) => isValidTime(text) && onChange(text)}
    />
  );
}
