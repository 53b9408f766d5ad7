import { useEffect, useMemo } from 'react';

import type { DateRange } from '../domain/types';
import { getRangeLoadStatus, type LoadStatus } from '../store/storageSlice';
import { useDiaryActions, useDiaryState } from './DiaryProvider';

/** Loads the months of the range that have not been read yet. A failed month waits for `retryLoad`. */
export function useLoadedMonths({ startDate, endDate }: DateRange): {
  loadStatus: LoadStatus;
  retryLoad: () => void;
} {
  const { loadMonths } = useDiaryActions();
  const unloadedMonths = useDiaryState((state) => state.unloadedMonths);
  const loadStatus = useMemo(
    () => getRangeLoadStatus(unloadedMonths, { startDate, endDate }),
    [unloadedMonths, startDate, endDate],
  );

  useEffect(() => {
    if (loadStatus === 'loading') {
      void loadMonths({ startDate, endDate });
    }
  }, [loadStatus, loadMonths, startDate, endDate]);

  return { loadStatus, retryLoad: () => void loadMonths({ startDate, endDate }) };
}
