import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onResume` when the app becomes active after being in the background; iOS `inactive` alone does not count. */
export function useOnResume(onResume: () => void): void {
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        wasInBackground = true;
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        handleResume();
      }
    });
    return () => subscription.remove();
  }, []);
}
