import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';

import { useDiaryActions } from '../../providers/DiaryProvider';
import { useOnResume } from '../../providers/useOnResume';
import { useIsActiveTab } from '../navigation/useIsActiveTab';

/** Advances the tip at launch, when Today becomes the active tab, and on a resume while Today shows. */
export function useTipRotation(): void {
  const { advanceTip } = useDiaryActions();
  const isActiveTab = useIsActiveTab();
  const isFocused = useIsFocused();

  // A layout effect replaces the previous tip before it is painted.
  useLayoutEffect(() => {
    if (isActiveTab) {
      advanceTip();
    }
  }, [isActiveTab, advanceTip]);

  useOnResume(() => {
    if (isFocused) {
      advanceTip();
    }
  });
}
