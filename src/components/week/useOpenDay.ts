import { router } from 'expo-router';

import type { LocalDate } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';

/** Returns a function that opens the Today tab on `date`. */
export function useOpenDay(): (date: LocalDate) => void {
  const { selectDate } = useDiaryActions();

  return function openDay(date) {
    selectDate(date);
    router.navigate('/');
  };
}
