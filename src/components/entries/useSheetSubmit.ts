import { useRef } from 'react';

import type { LocalDate } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { navigateBack } from '../common/navigateBack';

/**
 * Returns a function that runs `saveChanges` once and closes the sheet. When a change of time zone
 * has put `date` in the future, it saves nothing, and SheetDateGate explains why.
 */
export function useSheetSubmit(date: LocalDate): (saveChanges: () => void) => void {
  const { refreshCurrentDate } = useDiaryActions();
  const hasSubmittedRef = useRef(false);

  return function submitSheet(saveChanges) {
    if (hasSubmittedRef.current || date > refreshCurrentDate()) {
      return;
    }
    hasSubmittedRef.current = true;
    navigateBack();
    saveChanges();
  };
}
