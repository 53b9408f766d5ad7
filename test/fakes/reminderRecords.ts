import { DEFAULT_REMINDER_FIELDS, MAX_REMINDER_COUNT } from '../../src/domain/reminders';
import type { Reminder } from '../../src/domain/types';
import { createSequentialId } from './records';

/** By default enabled, at 20:00 on every day. */
export function createReminder(fields: Partial<Reminder> = {}): Reminder {
  return { id: createSequentialId(), ...DEFAULT_REMINDER_FIELDS, notificationIds: [], ...fields };
}

/** Returns as many daily reminders as the limit allows. */
export function createMaximumReminders(): Reminder[] {
  return Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => createReminder({ time: `1${index}:00` }));
}
