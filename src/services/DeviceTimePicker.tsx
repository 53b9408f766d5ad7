import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { Platform } from 'react-native';

import { getLocalDateTime } from '../domain/timeZones';
import type { TimePickerProps } from './types';

/** No time zone changes its offset around this date, so every wall-clock time exists exactly once. */
const REFERENCE_DATE = '2024-01-15';

/** Returns an instant at which clocks in `timeZone` show `time`. `Date`'s own zone can be stale on Hermes. */
function getInstantOfTime(time: string, timeZone: string): Date {
  const utcInstant = new Date(`${REFERENCE_DATE}T${time}:00Z`);
  const local = getLocalDateTime(utcInstant, timeZone);
  const offsetMs = Date.parse(`${local.date}T${local.time}:00Z`) - utcInstant.getTime();
  return new Date(utcInstant.getTime() - offsetMs);
}

/** An inline wheel on iOS and a clock dialog on Android. Both take the 24-hour setting from the device. */
export function DeviceTimePicker({
  time,
  timeZone,
  labels,
  accentColor,
  colorScheme,
  onChange,
  onClose,
}: TimePickerProps) {
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      value={getInstantOfTime(time, timeZone)}
      timeZoneName={timeZone}
      accentColor={accentColor}
      themeVariant={colorScheme}
      positiveButton={{ label: labels.confirm }}
      negativeButton={{ label: labels.cancel }}
      onDismiss={onClose}
      onValueChange={(_event, instant) => {
        onChange(getLocalDateTime(instant, timeZone).time);
        if (isDialog) {
          onClose();
        }
      }}
    />
  );
}
