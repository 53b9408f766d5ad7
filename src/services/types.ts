import type { ComponentType } from 'react';

import type { LocalDate, PermissionStatus, Reminder } from '../domain/types';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getCurrentTime(): Date;
  /** Returns the device's IANA time zone. */
  getTimeZone(): string;
  getCurrentDate(): LocalDate;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  /** Label of the destructive choice. */
  confirmLabel: string;
  cancelLabel: string;
}

export interface NotificationTexts {
  title: string;
  body: string;
  /** The name of the Android notification channel in the system settings. */
  channelName: string;
}

/** `unavailable` means that the platform has no such permission to request. */
export type ExactAlarmStatus = 'granted' | 'denied' | 'unavailable';

export interface ReminderScheduler {
  /** Never prompts. A fresh Android install reports `denied`, so only a request proves a refusal. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Prompts unless the permission is already granted. */
  requestPermission(channelName: string): Promise<'granted' | 'denied'>;
  /** Schedules one weekly notification per weekday and returns their ids. When it rejects, none is left. */
  schedule(reminder: Reminder, texts: NotificationTexts): Promise<string[]>;
  cancel(notificationIds: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** Calls `listener` for each tap on a notification, the one that launched the app included. Returns its remover. */
  addResponseListener(listener: () => void): () => void;
  getExactAlarmStatus(): Promise<ExactAlarmStatus>;
  /** Opens the system page for exact alarms, and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<void>;
}

/** The picker is mounted while it is open. */
export interface TimePickerProps {
  /** 24-hour `HH:mm`. */
  time: string;
  /** The device's IANA time zone. */
  timeZone: string;
  labels: { picker: string; confirm: string; cancel: string };
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange(time: string): void;
  /** Called when a dialog is confirmed or cancelled; an inline picker never calls it. */
  onClose(): void;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  reminderScheduler: ReminderScheduler;
  createId(): string;
  /** Resolves to true when the user confirms. */
  showConfirmation(options: ConfirmationOptions): Promise<boolean>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Rendered by AdSlot; null when there is no ad. */
  AdBanner: ComponentType | null;
}
