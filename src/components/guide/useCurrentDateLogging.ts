import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import type { ResolvedDishPart } from '../../domain/dishParts';
import type { Food, LocalDate } from '../../domain/types';
import { useDiaryState, useDiaryStore } from '../../providers/DiaryProvider';
import { useLoadedMonths } from '../../providers/useLoadedMonths';
import { getRangeLoadStatus } from '../../store/storageSlice';
import { useLogActions } from '../common/useLogActions';

/** Logging is possible only while `loadStatus` is ready. */
export function useCurrentMonthStatus(): ReturnType<typeof useLoadedMonths> {
  const currentDate = useDiaryState((state) => state.currentDate);
  return useLoadedMonths({ startDate: currentDate, endDate: currentDate });
}

/** Returns stable actions that log to the current date, whichever day Today shows. */
export function useCurrentDateLogging() {
  const store = useDiaryStore();
  const { addEntry, copyEntriesToDate } = useLogActions();

  return useMemo(() => {
    function logToCurrentDate(addEntries: (date: LocalDate) => void): void {
      const date = store.getState().refreshCurrentDate();
      // The clock can have moved into a month that has not loaded since the last render.
      if (
        getRangeLoadStatus(store.getState().unloadedMonths, { startDate: date, endDate: date }) === 'ready'
      ) {
        // An open keyboard would cover Undo.
        Keyboard.dismiss();
        addEntries(date);
      }
    }

    return {
      logFood({ id, categoryId }: Food): void {
        logToCurrentDate((date) => addEntry({ categoryId, foodId: id }, date));
      },
      logDishParts(parts: readonly ResolvedDishPart[]): void {
        const newEntries = parts.map(({ category, food, servings }) => ({
          categoryId: category.id,
          foodId: food?.id,
          servings,
        }));
        logToCurrentDate((date) => copyEntriesToDate(newEntries, date));
      },
    };
  }, [store, addEntry, copyEntriesToDate]);
}
