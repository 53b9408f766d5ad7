import { assertDateNotInFuture, assertLocalDate, getYearMonth, listDates } from './dates';
import { isMultipleInRange } from './numbers';
import { isCategoryVisible } from './targets';
import type { DateRange, Diary, EntriesByDate, EntriesByMonth, Entry, FoodsById, LocalDate } from './types';

export const SERVINGS_RANGE = { min: 0.5, max: 5, step: 0.5 };

const NO_ENTRIES: readonly Entry[] = [];

/** An entry and its index within its date. */
export interface IndexedEntry {
  entry: Entry;
  index: number;
}

export function isValidServings(servings: number): boolean {
  return isMultipleInRange(servings, SERVINGS_RANGE);
}

export function assertValidEntry(entry: Entry, diary: Diary, foodsById: FoodsById): void {
  assertLocalDate(entry.date);
  assertDateNotInFuture(entry.date, diary.currentDate);
  if (!isValidServings(entry.servings)) {
    throw new RangeError(`servings ${entry.servings} is not a multiple of 0.5 from 0.5 to 5`);
  }
  if (!diary.categories.some((category) => category.id === entry.categoryId)) {
    throw new RangeError(`categoryId ${entry.categoryId} does not exist`);
  }
  if (entry.foodId !== null && !foodsById.has(entry.foodId)) {
    throw new RangeError(`foodId ${entry.foodId} does not exist`);
  }
}

/** Returns false when the category or the food of `entry` is hidden or archived. */
export function isEntryAvailable(
  entry: Entry,
  categories: Diary['categories'],
  foodsById: FoodsById,
): boolean {
  const isFoodArchived = entry.foodId !== null && foodsById.get(entry.foodId)?.archived === true;
  return (
    !isFoodArchived &&
    categories.some((category) => category.id === entry.categoryId && isCategoryVisible(category))
  );
}

/** Returns those of `sourceEntries` that `existingEntries` already hold. Each existing entry matches at most one. */
export function listAlreadyCopiedEntries(
  sourceEntries: readonly Entry[],
  existingEntries: readonly Entry[],
): Entry[] {
  const unmatchedEntries = new Set(existingEntries);
  return sourceEntries.filter(({ categoryId, foodId, meal }) => {
    const match = [...unmatchedEntries].find(
      (entry) => entry.categoryId === categoryId && entry.foodId === foodId && entry.meal === meal,
    );
    return match !== undefined && unmatchedEntries.delete(match);
  });
}

export function getEntriesOnDate(entriesByMonth: EntriesByMonth, date: LocalDate): readonly Entry[] {
  return entriesByMonth[getYearMonth(date)]?.[date] ?? NO_ENTRIES;
}

/** Returns the entries in `range`, oldest date first, without future-dated ones and those of a missing category. */
export function listCountedEntries(diary: Diary, range: DateRange): Entry[] {
  const categoryIds = new Set(diary.categories.map((category) => category.id));
  return listDates(range)
    .filter((date) => date <= diary.currentDate)
    .flatMap((date) => getEntriesOnDate(diary.entriesByMonth, date))
    .filter((entry) => categoryIds.has(entry.categoryId));
}

/** Returns the loaded entries, oldest date first, whatever the order in which their months loaded. */
export function listAllEntries(entriesByMonth: EntriesByMonth): Entry[] {
  return Object.values(entriesByMonth)
    .flatMap((entriesByDate) => Object.keys(entriesByDate))
    .sort()
    .flatMap((date) => getEntriesOnDate(entriesByMonth, date));
}

export function findIndexedEntry(
  entriesByMonth: EntriesByMonth,
  { id, date }: Pick<Entry, 'id' | 'date'>,
): IndexedEntry | undefined {
  const entries = getEntriesOnDate(entriesByMonth, date);
  const index = entries.findIndex((entry) => entry.id === id);
  const entry = entries[index];
  return entry && { entry, index };
}

/**
 * Removes `removedEntries` by id, then inserts each of `insertedEntries` at its index.
 * Returns only the months that changed.
 */
export function spliceEntries(
  entriesByMonth: EntriesByMonth,
  removedEntries: readonly Entry[],
  insertedEntries: readonly IndexedEntry[],
): EntriesByMonth {
  const removedIds = new Set(removedEntries.map((entry) => entry.id));
  const changedEntries = [...removedEntries, ...insertedEntries.map(({ entry }) => entry)];
  const changedMonths: Record<string, Record<LocalDate, EntriesByDate[LocalDate]>> = {};

  for (const date of new Set(changedEntries.map((entry) => entry.date))) {
    const entries = getEntriesOnDate(entriesByMonth, date).filter((entry) => !removedIds.has(entry.id));
    for (const { entry, index } of insertedEntries.filter(({ entry }) => entry.date === date)) {
      entries.splice(index, 0, entry);
    }

    const month = getYearMonth(date);
    const entriesByDate = (changedMonths[month] ??= { ...entriesByMonth[month] });
    if (entries.length > 0) {
      entriesByDate[date] = entries;
    } else {
      delete entriesByDate[date];
    }
  }
  return changedMonths;
}
