import { catalogFoods } from '../content/foodCatalog';
import { mergeFoods } from '../domain/foods';
import type { KeyValueStorage } from '../services/types';
import { serializeDocument, serializeMonthDocument } from '../storage/documents';
import { getMonthKey, parseMonthKey, STORAGE_KEYS } from '../storage/keys';
import { createWriteQueue, type WriteQueue } from '../storage/writeQueue';
import { createTaskQueue, type RunTask } from './taskQueue';
import type { DiaryState, DiaryStore } from './types';

type CollectionName = keyof typeof STORAGE_KEYS;

const COLLECTION_NAMES = Object.keys(STORAGE_KEYS) as CollectionName[];

/** `entriesByMonth` holds only the months that changed. */
export type DiaryChanges = Partial<Pick<DiaryState, CollectionName | 'entriesByMonth' | 'undoStack'>>;

export interface Persistence {
  /** Applies `changes` to the state and queues their documents. Throws for a document that has not loaded. */
  commitChanges(changes: DiaryChanges): void;
  writeQueue: WriteQueue;
  /** Serializes loading, deleting and erasing, which each span several storage calls. */
  runStorageTask: RunTask;
}

export function createPersistence(storage: KeyValueStorage, { getState, setState }: DiaryStore): Persistence {
  function serializeKey(key: string): string | null {
    const collectionName = COLLECTION_NAMES.find((name) => STORAGE_KEYS[name] === key);
    if (collectionName) {
      return serializeDocument(getState()[collectionName]);
    }
    const entriesByDate = getState().entriesByMonth[parseMonthKey(key) ?? ''] ?? {};
    return Object.keys(entriesByDate).length > 0 ? serializeMonthDocument(entriesByDate) : null;
  }

  const writeQueue = createWriteQueue({
    storage,
    serializeKey,
    onFlushEnd(hasWriteFailed) {
      if (hasWriteFailed !== getState().hasWriteFailed) {
        setState({ hasWriteFailed });
      }
    },
  });

  function commitChanges(changes: DiaryChanges): void {
    const { launchStatus, unloadedMonths, entriesByMonth } = getState();
    if (launchStatus !== 'ready') {
      throw new Error(`cannot commit changes while launchStatus is ${launchStatus}`);
    }
    const changedMonths = Object.keys(changes.entriesByMonth ?? {});
    const unloadedMonth = changedMonths.find((month) => month in unloadedMonths);
    if (unloadedMonth) {
      throw new Error(`cannot commit changes to month ${unloadedMonth} before it has loaded`);
    }

    setState({
      ...changes,
      ...(changes.entriesByMonth && { entriesByMonth: { ...entriesByMonth, ...changes.entriesByMonth } }),
      ...(changes.userFoods && { foodsById: mergeFoods(catalogFoods, changes.userFoods) }),
    });
    writeQueue.enqueueKeys([
      ...COLLECTION_NAMES.filter((name) => name in changes).map((name) => STORAGE_KEYS[name]),
      ...changedMonths.map(getMonthKey),
    ]);
  }

  return { commitChanges, writeQueue, runStorageTask: createTaskQueue() };
}
