import { addCalendarDays, DAYS_PER_WEEK, getWeekday, WEEKDAYS } from './dates';
import { getNameLength, normalizeName } from './names';
import type { LocalDateTime } from './timeZones';
import type { LocalDate, Reminder } from './types';

export const MAX_REMINDER_COUNT = 5;
export const MAX_REMINDER_LABEL_LENGTH = 40;

/** 1 is Monday and 7 is Sunday. */

export const WEEKDAY_PRESETS = [
  { id: 'everyDay', weekdays: WEEKDAYS },
  { id: 'workdays', weekdays: [1, 2, 3, 4, 5] },
  { id: 'weekend', weekdays: [6, 7] },
] as const;

/** The fields of a reminder that the user sets. */
export type ReminderFields = Pick<Reminder, 'time' | 'weekdays' | 'label' | 'enabled'>;

export const DEFAULT_REMINDER_FIELDS: ReminderFields = {
  time: '20:00',
  weekdays: WEEKDAYS,
  label: '',
  enabled: true,
};

export function findReminder(reminders: readonly Reminder[], id: string | undefined): Reminder | undefined {
  return reminders.find((reminder) => reminder.id === id);
}

export function canAddReminder(reminders: readonly Reminder[]): boolean {
  return reminders.length < MAX_REMINDER_COUNT;
}

export function isValidTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function validateReminder({ weekdays, label }: ReminderFields) {
  return {
    hasNoWeekday: !WEEKDAYS.some((weekday) => weekdays.includes(weekday)),
    isLabelTooLong: getNameLength(label) > MAX_REMINDER_LABEL_LENGTH,
  };
}

export function isValidReminder(fields: ReminderFields): boolean {
  const { hasNoWeekday, isLabelTooLong } = validateReminder(fields);
  return isValidTime(fields.time) && !hasNoWeekday && !isLabelTooLong;
}

/** Returns `fields` as they are stored: weekdays sorted and distinct, and the label normalized. */
function normalizeFields({ time, weekdays, label, enabled }: ReminderFields): ReminderFields {
  return {
    time,
    weekdays: WEEKDAYS.filter((weekday) => weekdays.includes(weekday)),
    label: normalizeName(label),
    enabled,
  };
}

export function haveEqualFields(first: ReminderFields, second: ReminderFields): boolean {
  return JSON.stringify(normalizeFields(first)) === JSON.stringify(normalizeFields(second));
}

/** The id keeps reminders with the same time in one order. */
function getSortKey({ time, id }: Reminder): string {
  return `${time} ${id}`;
}

/** Replaces the fields of reminder `id`, or adds it. The result is ordered by time. */
export function upsertReminder(
  reminders: readonly Reminder[],
  id: string,
  fields: ReminderFields,
): Reminder[] {
  const existingReminder = findReminder(reminders, id);
  if (!isValidReminder(fields)) {
    throw new RangeError(`reminder ${id} has invalid fields ${JSON.stringify(fields)}`);
  }
  if (!existingReminder && !canAddReminder(reminders)) {
    throw new RangeError(`cannot add reminder ${id} beyond the limit of ${MAX_REMINDER_COUNT}`);
  }
  const savedReminder = {
    id,
    ...normalizeFields(fields),
    notificationIds: existingReminder?.notificationIds ?? [],
  };
  const updatedReminders = existingReminder
    ? reminders.map((reminder) => (reminder.id === id ? savedReminder : reminder))
    : [...reminders, savedReminder];
  return updatedReminders.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toggleWeekday(weekdays: readonly number[], toggledWeekday: number): number[] {
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday));
}

/** Returns the preset that has exactly `weekdays`. */
export function findWeekdayPreset(weekdays: readonly number[]) {
  return WEEKDAY_PRESETS.find((preset) => preset.weekdays.join() === weekdays.join());
}

/** Returns the date of the first occurrence after the minute `now`; undefined when `weekdays` is empty. */
export function getNextOccurrenceDate(
  { time, weekdays }: Pick<Reminder, 'time' | 'weekdays'>,
  now: LocalDateTime,
): LocalDate | undefined {
  const firstDayOffset = time > now.time ? 0 : 1;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(now.date, firstDayOffset + index),
  ).find((date) => weekdays.includes(getWeekday(date)));
}

/** The id is deterministic, so scheduling a weekday again replaces its pending notification. */
export function getNotificationId(reminderId: string, weekday: number): string {
  return `${reminderId}:${weekday}`;
}
