import { listMonths } from '../domain/dates';
import type { DateRange, YearMonth } from '../domain/types';
import { getReadFailure, type ReadFailure } from '../storage/documents';
import { eraseAllData } from './erasure';
import { readLaunchDocuments } from './launch';
import { readMonths } from './monthLoading';
import type { ActionsOf, DiaryState, SliceContext } from './types';

export type LoadStatus = 'ready' | 'loading' | ReadFailure;

export interface StorageSlice {
  launchStatus: LoadStatus;
  /** Months that are stored but not in memory. Every other month is loaded, and empty when absent. */
  unloadedMonths: Readonly<Record<YearMonth, Exclude<LoadStatus, 'ready'>>>;
  /** True from a failed write until the queue has been written. */
  hasWriteFailed: boolean;
  /** Keys of the documents that were backed up and repaired, until the user dismisses the notice. */
  recoveredKeys: readonly string[];
  /** Loads the diary; does nothing once `launchStatus` is ready. */
  loadDiary(): Promise<void>;
  /** Loads the months of `range`, and retries those that failed. */
  loadMonths(range: DateRange): Promise<void>;
  /** Resolves to true when no write is pending any more. */
  flushWrites(): Promise<boolean>;
  dismissRecoveryNotice(): void;
  /**
   * Removes every key and resets the state. When it rejects, everything in memory is kept and saved
   * again, but months that had not loaded may be gone.
   */
  eraseAllData(): Promise<void>;
}

export function getRangeLoadStatus(
  unloadedMonths: DiaryState['unloadedMonths'],
  range: DateRange,
): LoadStatus {
  const statuses = listMonths(range).flatMap((month) => unloadedMonths[month] ?? []);
  return statuses.find((status) => status !== 'loading') ?? statuses[0] ?? 'ready';
}

/** A month is stored only while it has entries, so an unloaded month counts without being read. */
export function hasStoredEntries({ entriesByMonth, unloadedMonths }: DiaryState): boolean {
  return [unloadedMonths, ...Object.values(entriesByMonth)].some((record) => Object.keys(record).length > 0);
}

export function createStorageSlice(context: SliceContext): ActionsOf<StorageSlice> {
  const { storage, getState, setState, writeQueue, runStorageTask } = context;
  // iOS stops listing a key whose read has failed, so a retry reuses the first list.
  let launchKeys: readonly string[] | undefined;

  return {
    loadDiary: () =>
      runStorageTask(async () => {
        if (getState().launchStatus === 'ready') {
          return;
        }
        try {
          launchKeys ??= await storage.getAllKeys();
          await readLaunchDocuments(context, launchKeys);
          setState({ launchStatus: 'ready' });
        } catch (error) {
          setState({ launchStatus: getReadFailure(error) });
        }
      }),

    loadMonths: (range) => runStorageTask(() => readMonths(context, listMonths(range))),

    flushWrites: writeQueue.flushKeys,

    dismissRecoveryNotice: () => setState({ recoveredKeys: [] }),

    eraseAllData: () => runStorageTask(() => eraseAllData(context)),
  };
}
