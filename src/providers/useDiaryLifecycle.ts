import { useEffect } from 'react';

import { useDiaryActions } from './DiaryProvider';
import { useServices } from './ServicesProvider';
import { useOnResume } from './useOnResume';

const MINUTE_MS = 60_000;

/** Loads the diary, keeps its date current, and retries failed writes on resume. Call it once, at the root. */
export function useDiaryLifecycle(): void {
  const { clock } = useServices();
  const { loadDiary, refreshCurrentDate, refreshDateOnResume, flushWrites } = useDiaryActions();

  useEffect(() => {
    void loadDiary();
  }, [loadDiary]);

  // Midnight falls on a minute boundary in every time zone, whatever DST does to the length of the day.
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const delayMs = MINUTE_MS - (clock.getCurrentTime().getTime() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        refreshCurrentDate();
        scheduleRefresh();
      }, delayMs);
    }
    scheduleRefresh();
    return () => clearTimeout(timeoutId);
  }, [clock, refreshCurrentDate]);

  useOnResume(() => {
    refreshDateOnResume();
    void flushWrites();
  });
}
