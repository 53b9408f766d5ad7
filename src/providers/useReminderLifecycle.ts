import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDiaryActions, useDiaryState, useDiaryStore } from './DiaryProvider';
import { useLocale } from './LocaleProvider';
import { useServices } from './ServicesProvider';
import { useOnResume } from './useOnResume';

/**
 * Keeps the schedules current, and opens Today when a notification is tapped. Call it once, at the
 * root. `isNavigatorMounted` implies that the diary has loaded; an earlier tap waits for it.
 */
export function useReminderLifecycle(isNavigatorMounted: boolean): void {
  const store = useDiaryStore();
  const { reminderScheduler } = useServices();
  const { syncReminders } = useDiaryActions();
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
      const { settings, selectCurrentDate } = store.getState();
      if (settings.onboardingDone) {
        selectCurrentDate();
        router.dismissTo('/');
      }
    });
  }, [isNavigatorMounted, reminderScheduler, store]);
}
