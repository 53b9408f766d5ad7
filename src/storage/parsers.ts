import type { z } from 'zod/v3';

import { findCategory } from '../domain/categories';
import { getYearMonth } from '../domain/dates';
import { DEFAULT_SETTINGS } from '../domain/settings';
import {
  BUILT_IN_CATEGORY_IDS,
  type Category,
  type EntriesByDate,
  type Entry,
  type FoodChanges,
  type Reminder,
  type Settings,
  type UserFoods,
  type YearMonth,
} from '../domain/types';
import {
  categorySchema,
  entrySchema,
  foodChangesSchema,
  foodSchema,
  objectSchema,
  reminderSchema,
  settingsShape,
} from './schemas';

/**
 * Returns the valid part of `input`, which is the empty value when nothing is valid, and calls
 * `onInvalid` whenever it leaves something out.
 */
export type DataParser<Data> = (input: unknown, onInvalid: () => void) => Data;

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, onInvalid: () => void) {
  const result = schema.safeParse(input);
  if (!result.success) {
    onInvalid();
  }
  return result.data;
}

/** Keeps the items that match `schema`, and of several with one id the first. */
function parseRecords<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  input: unknown,
  onInvalid: () => void,
): Item[] {
  if (!Array.isArray(input)) {
    onInvalid();
    return [];
  }
  const recordsById = new Map<string, Item>();
  for (const item of input) {
    const { data: record } = schema.safeParse(item);
    if (record && !recordsById.has(record.id)) {
      recordsById.set(record.id, record);
    } else {
      onInvalid();
    }
  }
  return [...recordsById.values()];
}

export const parseSettings: DataParser<Settings> = (input, onInvalid) => {
  const fields = parseValue(objectSchema, input, onInvalid) ?? {};
  const validFields = Object.entries(settingsShape).flatMap(([fieldName, schema]) => {
    const value = parseValue<unknown>(schema, fields[fieldName], onInvalid);
    return value === undefined ? [] : [[fieldName, value]];
  });
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validFields) };
};

export const parseCategories: DataParser<Category[]> = (input, onInvalid) =>
  parseRecords(categorySchema, input, onInvalid).sort((first, second) => first.sortOrder - second.sortOrder);

/** Onboarding stores every built-in, so afterwards a list that lacks one is damaged. */
export const parseOnboardedCategories: DataParser<Category[]> = (input, onInvalid) => {
  const categories = parseCategories(input, onInvalid);
  if (!BUILT_IN_CATEGORY_IDS.every((id) => findCategory(categories, id))) {
    onInvalid();
  }
  return categories;
};

export const parseReminders: DataParser<Reminder[]> = (input, onInvalid) =>
  parseRecords(reminderSchema, input, onInvalid);

export const parseUserFoods: DataParser<UserFoods> = (input, onInvalid) => {
  const fields = parseValue(objectSchema, input, onInvalid) ?? {};
  const storedOverrides = parseValue(objectSchema, fields.builtInOverrides, onInvalid) ?? {};
  const builtInOverrides: Record<string, FoodChanges> = {};
  for (const [foodId, storedOverride] of Object.entries(storedOverrides)) {
    const override = parseValue(foodChangesSchema, storedOverride, onInvalid);
    if (override) {
      builtInOverrides[foodId] = override;
    }
  }
  return { customFoods: parseRecords(foodSchema, fields.customFoods, onInvalid), builtInOverrides };
};

/** The parser files each entry under its own `date`, and leaves out entries of another month. */
export function createMonthParser(month: YearMonth): DataParser<EntriesByDate> {
  return (input, onInvalid) => {
    const storedEntries = Object.values(parseValue(objectSchema, input, onInvalid) ?? {}).flat();
    const entriesByDate: Record<string, Entry[]> = {};
    for (const entry of parseRecords(entrySchema, storedEntries, onInvalid)) {
      if (getYearMonth(entry.date) === month) {
        (entriesByDate[entry.date] ??= []).push(entry);
      } else {
        onInvalid();
      }
    }
    return entriesByDate;
  };
}
