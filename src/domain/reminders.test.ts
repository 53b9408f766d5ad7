import { createMaximumReminders, createReminder } from '../../test/fakes/reminderRecords';
import { DEFAULT_REMINDER_FIELDS, getNextOccurrenceDate, isValidReminder, upsertReminder } from './reminders';

it.each([
  ['later today', '17:31', [4], '2027-01-14'],
  ['in the current minute', '17:30', [4, 5], '2027-01-15'],
  ['earlier today and on no other day', '08:00', [4], '2027-01-21'],
  ['on a day earlier in the week', '20:00', [1], '2027-01-18'],
  ['on Sunday', '00:00', [7], '2027-01-17'],
])('finds the next occurrence of a reminder %s', (_name, time, weekdays, expectedDate) => {
  expect(getNextOccurrenceDate({ time, weekdays }, { date: '2027-01-14', time: '17:30' })).toBe(expectedDate);
});

it.each([
  [{ label: '' }, true],
  [{ label: '🥦'.repeat(40) }, true],
  [{ label: 'a'.repeat(41) }, false],
  [{ weekdays: [] }, false],
  [{ weekdays: [0] }, false],
  [{ time: '24:00' }, false],
])('judges the fields %j as valid: %s', (fields, isExpectedValid) => {
  expect(isValidReminder({ ...DEFAULT_REMINDER_FIELDS, ...fields })).toBe(isExpectedValid);
});

describe('upsertReminder', () => {
  it('orders the reminders by time', () => {
    const reminders = upsertReminder([createReminder()], 'new', {
      ...DEFAULT_REMINDER_FIELDS,
      time: '08:00',
    });

    expect(reminders.map(({ time }) => time)).toEqual(['08:00', '20:00']);
  });

  it('normalizes the label and the weekdays', () => {
    const fields = { ...DEFAULT_REMINDER_FIELDS, label: ' After  lunch ', weekdays: [7, 1, 1] };

    expect(upsertReminder([], 'new', fields)).toMatchObject([{ label: 'After lunch', weekdays: [1, 7] }]);
  });

  it('rejects a sixth reminder', () => {
    expect(() => upsertReminder(createMaximumReminders(), 'new', DEFAULT_REMINDER_FIELDS)).toThrow(
      RangeError,
    );
  });

  it('replaces a reminder at the limit', () => {
    const reminders = createMaximumReminders();

    expect(upsertReminder(reminders, reminders[0].id, DEFAULT_REMINDER_FIELDS)).toHaveLength(5);
  });
});
