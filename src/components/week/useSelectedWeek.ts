import { useState } from 'react';

import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';

/** The current week follows the clock, a past week stays selected, and a future week is never returned. */
export function useSelectedWeek() {
  const currentWeekStart = getWeekStart(useDiaryState((state) => state.currentDate));
  const [pastWeekStart, setPastWeekStart] = useState<LocalDate | null>(null);
  const weekStart = pastWeekStart && pastWeekStart < currentWeekStart ? pastWeekStart : currentWeekStart;

  return {
    weekStart,
    isCurrentWeek: weekStart === currentWeekStart,

    shiftWeek(weekCount: number): void {
      const nextWeekStart = addCalendarDays(weekStart, weekCount * DAYS_PER_WEEK);
      setPastWeekStart(nextWeekStart < currentWeekStart ? nextWeekStart : null);
    },

    selectCurrentWeek: () => setPastWeekStart(null),
  };
}
