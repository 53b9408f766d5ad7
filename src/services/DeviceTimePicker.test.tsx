import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimePicker } from './DeviceTimePicker';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

// At most one of these is the zone of `Date`, as on Hermes after travel.
const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
const TIMES = [
  ['8:00 PM', '20:00'],
  ['12:00 AM', '00:00'],
  ['12:00 PM', '12:00'],
  ['2:30 AM', '02:30'],
];

async function renderPicker({ time = '09:00', timeZone = 'UTC' } = {}) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  const labels = { picker: 'Time', confirm: 'OK', cancel: 'Cancel' };
  await render(<DeviceTimePicker time={time} timeZone={timeZone} labels={labels} {...handlers} />);
  return { ...handlers, nativeProps: DateTimePicker.mock.lastCall[0] };
}

function formatClockTime(instant, timeZone) {
  return instant.toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' }).replace(/\s/, ' ');
}

/** Returns the first quarter hour from `startInstant` at which clocks in `timeZone` show `clockTime`. */
function findInstant(startInstant, clockTime, timeZone) {
  return Array.from({ length: 96 }, (_, index) => new Date(startInstant.getTime() + index * 900_000)).find(
    (instant) => formatClockTime(instant, timeZone) === clockTime,
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  it.each(TIMES)('shows %s for %s', async (expectedClockTime, time) => {
    const { nativeProps } = await renderPicker({ time, timeZone });

    expect(formatClockTime(nativeProps.value, timeZone)).toBe(expectedClockTime);
  });

  it.each(TIMES)('reports %s as %s', async (clockTime, expectedTime) => {
    const { nativeProps, onChange } = await renderPicker({ timeZone });

    nativeProps.onValueChange({}, findInstant(nativeProps.value, clockTime, timeZone));

    expect(onChange).toHaveBeenCalledWith(expectedTime);
  });
});

it('closes after a choice only where it is a dialog', async () => {
  const { nativeProps, onClose } = await renderPicker();

  nativeProps.onValueChange({}, nativeProps.value);

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('closes without a change when the dialog is cancelled', async () => {
  const { nativeProps, onChange, onClose } = await renderPicker();

  nativeProps.onDismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
