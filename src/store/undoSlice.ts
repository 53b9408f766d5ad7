import { spliceEntries, type IndexedEntry } from '../domain/entries';
import type { Category, Entry } from '../domain/types';
import type { ActionsOf, SliceContext } from './types';

export interface EntriesUndoRecord {
  type: 'entryAdded' | 'entryUpdated' | 'entryDeleted' | 'entriesAdded';
  addedEntries: readonly Entry[];
  removedEntries: readonly IndexedEntry[];
}

export interface CategoriesUndoRecord {
  type: 'categoryUpdated' | 'presetApplied';
  /** The id of the category or of the preset. */
  subjectId: string;
  previousCategories: readonly Category[];
}

export type UndoRecord = EntriesUndoRecord | CategoriesUndoRecord;

export interface UndoSlice {
  /** Oldest action first. */
  undoStack: readonly UndoRecord[];
  isUndoTimerPaused: boolean;
  undoLastAction(): void;
  clearUndoStack(): void;
  setUndoTimerPaused(isPaused: boolean): void;
}

export function createUndoSlice({ getState, setState, commitChanges }: SliceContext): ActionsOf<UndoSlice> {
  return {
    undoLastAction() {
      const { undoStack, entriesByMonth } = getState();
      const record = undoStack.at(-1);
      if (!record) {
        return;
      }
      const changes =
        'previousCategories' in record
          ? { categories: record.previousCategories }
          : { entriesByMonth: spliceEntries(entriesByMonth, record.addedEntries, record.removedEntries) };
      commitChanges({ ...changes, undoStack: undoStack.slice(0, -1) });
    },

    clearUndoStack: () => setState({ undoStack: [] }),

    setUndoTimerPaused: (isUndoTimerPaused) => setState({ isUndoTimerPaused }),
  };
}
