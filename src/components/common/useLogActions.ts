import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';

import { useDiaryActions } from '../../providers/DiaryProvider';
import type { DiaryActions } from '../../store/types';

/** Returns the actions that add entries, each followed by one light haptic. */
export function useLogActions(): Pick<DiaryActions, 'addEntry' | 'copyEntriesToDate'> {
  const { addEntry, copyEntriesToDate } = useDiaryActions();
  return useMemo(
    () => ({
      addEntry(newEntry, date) {
        addEntry(newEntry, date);
        void impactAsync(ImpactFeedbackStyle.Light);
      },
      copyEntriesToDate(sourceEntries, date) {
        copyEntriesToDate(sourceEntries, date);
        void impactAsync(ImpactFeedbackStyle.Light);
      },
    }),
    [addEntry, copyEntriesToDate],
  );
}
