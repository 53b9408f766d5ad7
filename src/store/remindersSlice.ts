import type { Reminder } from '../domain/types';

export interface RemindersSlice {
  reminders: readonly Reminder[];
}
