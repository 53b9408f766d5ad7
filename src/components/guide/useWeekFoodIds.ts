import { useMemo } from 'react';

import { getWeekRange } from '../../domain/dates';
import { getVariety } from '../../domain/variety';
import { useDiary } from '../../providers/DiaryProvider';

/** Returns the ids of the foods logged in the current week. */
export function useWeekFoodIds(): ReadonlySet<string> {
  const diary = useDiary();
  return useMemo(
    () => new Set(getVariety(diary, getWeekRange(diary.currentDate)).categoryIdsByFoodId.keys()),
    [diary],
  );
}
