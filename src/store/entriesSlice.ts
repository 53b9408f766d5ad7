import { applyChanges } from '../domain/changes';
import {
  assertValidEntry,
  findIndexedEntry,
  getEntriesOnDate,
  spliceEntries,
  type IndexedEntry,
} from '../domain/entries';
import type { EntriesByMonth, Entry, LocalDate } from '../domain/types';
import { getSelectedDate } from './dateSlice';
import type { ActionsOf, SliceContext } from './types';
import type { EntriesUndoRecord, UndoRecord } from './undoSlice';

export type EntryFields = Pick<Entry, 'foodId' | 'servings' | 'meal'>;

/** The defaults are one serving, no food and no meal. */
export type NewEntry = Pick<Entry, 'categoryId'> & Partial<EntryFields>;

type EntryReference = Pick<Entry, 'id' | 'date'>;

/** Every action throws a RangeError for an invalid entry, and ignores a reference to a missing one. */
export interface EntriesSlice {
  entriesByMonth: EntriesByMonth;
  /** `date` defaults to the day that Today shows at the moment of the call. */
  addEntry(newEntry: NewEntry, date?: LocalDate): void;
  /** Adds new entries with the fields of `sourceEntries`, as one undoable action. A missing food is left out. */
  copyEntriesToDate(sourceEntries: readonly NewEntry[], date: LocalDate): void;
  updateEntry(reference: EntryReference, changes: Partial<NewEntry>): void;
  /** Sets the food. When the last action added the entry, it amends that action, so Undo removes the entry. */
  assignFoodToEntry(reference: EntryReference, foodId: string | null): void;
  deleteEntry(reference: EntryReference): void;
}

export function createEntriesSlice(context: SliceContext): ActionsOf<EntriesSlice> {
  const { clock, createId, getState, commitChanges } = context;

  function commitEntries(
    removedEntries: readonly IndexedEntry[],
    insertedEntries: readonly IndexedEntry[],
    undoStack: readonly UndoRecord[],
  ): void {
    const state = getState();
    const entries = removedEntries.map(({ entry }) => entry);
    for (const { entry } of insertedEntries) {
      // An entry stays editable after its food was lost with a damaged document.
      const isFoodUnchanged = entries.some(({ id, foodId }) => id === entry.id && foodId === entry.foodId);
      assertValidEntry(isFoodUnchanged ? { ...entry, foodId: null } : entry, state, state.foodsById);
    }
    commitChanges({
      entriesByMonth: spliceEntries(state.entriesByMonth, entries, insertedEntries),
      undoStack,
    });
  }

  function commitAction(
    type: EntriesUndoRecord['type'],
    removedEntries: readonly IndexedEntry[],
    insertedEntries: readonly IndexedEntry[],
  ): void {
    const record = { type, removedEntries, addedEntries: insertedEntries.map(({ entry }) => entry) };
    commitEntries(removedEntries, insertedEntries, [...getState().undoStack, record]);
  }

  function appendEntries(
    type: EntriesUndoRecord['type'],
    newEntries: readonly NewEntry[],
    date?: LocalDate,
  ): void {
    getState().refreshCurrentDate();
    const entryDate = date ?? getSelectedDate(getState());
    const startIndex = getEntriesOnDate(getState().entriesByMonth, entryDate).length;
    const createdAt = clock.getCurrentTime().toISOString();
    const insertedEntries = newEntries.map(
      ({ categoryId, foodId = null, servings = 1, meal = null }, offset) => ({
        entry: { id: createId(), categoryId, foodId, date: entryDate, servings, meal, createdAt },
        index: startIndex + offset,
      }),
    );
    commitAction(type, [], insertedEntries);
  }

  function updateEntry(reference: EntryReference, changes: Partial<NewEntry>): void {
    const existing = findIndexedEntry(getState().entriesByMonth, reference);
    if (existing) {
      commitAction(
        'entryUpdated',
        [existing],
        [{ ...existing, entry: applyChanges(existing.entry, changes) }],
      );
    }
  }

  return {
    addEntry: (newEntry, date) => appendEntries('entryAdded', [newEntry], date),

    copyEntriesToDate(sourceEntries, date) {
      const { foodsById } = getState();
      const newEntries = sourceEntries.map((entry) =>
        entry.foodId && !foodsById.has(entry.foodId) ? { ...entry, foodId: null } : entry,
      );
      if (newEntries.length > 0) {
        appendEntries('entriesAdded', newEntries, date);
      }
    },

    updateEntry,

    assignFoodToEntry(reference, foodId) {
      const { entriesByMonth, undoStack } = getState();
      const existing = findIndexedEntry(entriesByMonth, reference);
      const lastRecord = undoStack.at(-1);
      if (existing && lastRecord?.type === 'entryAdded' && lastRecord.addedEntries[0]?.id === reference.id) {
        const entry = { ...existing.entry, foodId };
        const amendedStack = [...undoStack.slice(0, -1), { ...lastRecord, addedEntries: [entry] }];
        commitEntries([existing], [{ ...existing, entry }], amendedStack);
      } else {
        updateEntry(reference, { foodId });
      }
    },

    deleteEntry(reference) {
      const existing = findIndexedEntry(getState().entriesByMonth, reference);
      if (existing) {
        commitAction('entryDeleted', [existing], []);
      }
    },
  };
}
