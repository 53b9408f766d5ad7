import { router } from 'expo-router';
import { useCallback } from 'react';

import { useDiaryActions } from './DiaryProvider';

/** Returns a function that closes every pushed page and shows the Today tab on the current date. */
export function useOpenCurrentDate(): () => void {
  const { selectCurrentDate } = useDiaryActions();
  return useCallback(() => {
    selectCurrentDate();
    router.dismissTo('/');
  }, [selectCurrentDate]);
}
