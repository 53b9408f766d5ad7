import type { YearMonth } from '../domain/types';

export const STORAGE_KEYS = {
  settings: 'gajo/settings',
  categories: 'gajo/categories',
  userFoods: 'gajo/foods',
  reminders: 'gajo/reminders',
} as const;

const MONTH_KEY_PATTERN = /^gajo\/entries\/(\d{4}-\d{2})$/;

export function getMonthKey(month: YearMonth): string {
  return `gajo/entries/${month}`;
}

/** Returns undefined when `key` is not the key of a month document. */
export function parseMonthKey(key: string): YearMonth | undefined {
  return MONTH_KEY_PATTERN.exec(key)?.[1];
}

export function getBackupKey(key: string, timestamp: Date): string {
  return `gajo/backup/${key}/${timestamp.toISOString()}`;
}

function getWriteRank(key: string): number {
  if (key === STORAGE_KEYS.categories) {
    return 0;
  }
  if (key === STORAGE_KEYS.userFoods) {
    return 1;
  }
  return parseMonthKey(key) ? 2 : 3;
}

/** Orders `keys` so that a record is written before the records that refer to it. */
export function sortKeysForWriting(keys: Iterable<string>): string[] {
  return [...keys].sort((first, second) => getWriteRank(first) - getWriteRank(second));
}

/**
 * Orders `keys` so that entries go before their category, and settings go last: an interrupted
 * erase must not show onboarding while part of the diary remains.
 */
export function sortKeysForErasing(keys: readonly string[]): string[] {
  const otherKeys = keys.filter((key) => key !== STORAGE_KEYS.settings);
  return [...sortKeysForWriting(otherKeys).reverse(), STORAGE_KEYS.settings];
}
