import type { ComponentType } from 'react';

import type { LocalDate } from '../domain/types';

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

/** Everything that differs between the phone, the browser preview and tests. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  createId(): string;
  /** Resolves to true when the user confirms. */
  showConfirmation(options: ConfirmationOptions): Promise<boolean>;
  shareText(text: string): Promise<void>;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Rendered by AdSlot; null when there is no ad. */
  AdBanner: ComponentType | null;
}
