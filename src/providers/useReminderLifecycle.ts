import { useEffect } from 'react';

import { useDiaryActions, useDiaryState, useDiaryStore } from './DiaryProvider';
import { useLocale } from './LocaleProvider';
import { useServices } from './ServicesProvider';
import { useOnResume } from './useOnResume';
import { useOpenCurrentDate } from './useOpenCurrentDate';

/**
 * Keeps the schedules current, and opens Today when a notification is tapped. Call it once, at the
 * root. `isNavigatorMounted` implies that the diary has loaded; an earlier tap waits for it.
 */
export function useReminderLifecycle(isNavigatorMounted: boolean): void {
  const store = useDiaryStore();
  const { reminderScheduler } = useServices();
  const { syncReminders } = useDiaryActions();
  const openCurrentDate = useOpenCurrentDate();
  const { language } = useLocale();
  const timeZone = useDiaryState((state) => state.timeZone);

  useEffect(() => {
    if (isNavigatorMounted) {
      void syncReminders(language);
    }
  }, [isNavigatorMounted, language, timeZone, syncReminders]);

  // The permissions can change only while the app is in the background.
  useOnResume(() => void syncReminders(language));

  useEffect(() => {
    if (!isNavigatorMounted) {
      return;
    }
    return reminderScheduler.addResponseListener(() => {
      if (store.getState().settings.onboardingDone) {
        openCurrentDate();
      }
    });
  }, [isNavigatorMounted, reminderScheduler, store, openCurrentDate]);
}
