import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Category, Entry, Reminder, Settings, UserFoods } from '../../src/domain/types';
import { serializeDocument } from '../../src/storage/documents';
import { getMonthKey, parseMonthKey, STORAGE_KEYS } from '../../src/storage/keys';
import type { FakeStorage } from './fakeStorage';
import { createBuiltInCategories, groupEntriesByMonth } from './records';

export interface DiaryContents extends Partial<UserFoods> {
  settings?: Partial<Settings>;
  categories?: readonly Category[];
  entries?: readonly Entry[];
  reminders?: readonly Reminder[];
}

/** Returns the storage items of a diary whose owner has finished onboarding. */
export function serializeDiary({
  settings,
  categories = createBuiltInCategories(),
  entries = [],
  customFoods = [],
  builtInOverrides = {},
  reminders = [],
}: DiaryContents = {}): Record<string, string> {
  const onboardedSettings = { onboardingDone: true, disclaimerAccepted: true, longPressHintShown: true };
  const dataByKey = [
    [STORAGE_KEYS.settings, { ...DEFAULT_SETTINGS, ...onboardedSettings, ...settings }],
    [STORAGE_KEYS.categories, categories],
    [STORAGE_KEYS.userFoods, { customFoods, builtInOverrides }],
    [STORAGE_KEYS.reminders, reminders],
    ...Object.entries(groupEntriesByMonth(entries)).map(([month, data]) => [getMonthKey(month), data]),
  ];
  return Object.fromEntries(dataByKey.map(([key, data]) => [key, serializeDocument(data)]));
}

export function readStoredData<Data>(storage: FakeStorage, key: string): Data | undefined {
  const text = storage.items.get(key);
  return text === undefined ? undefined : JSON.parse(text).data;
}

/** Returns the entries of every stored month, oldest date first. */
export function readStoredEntries(storage: FakeStorage): Entry[] {
  return [...storage.items.keys()]
    .filter(parseMonthKey)
    .flatMap((key) => Object.values(readStoredData<Record<string, Entry[]>>(storage, key) ?? {}).flat())
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
