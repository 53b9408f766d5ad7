import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { fontAssets, Screen } from '../../design-system';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useDiaryLifecycle } from '../../providers/useDiaryLifecycle';
import { useReminderLifecycle } from '../../providers/useReminderLifecycle';
import { useUndoTimer } from '../../providers/useUndoTimer';
import { ReadFailureState } from '../common/ReadFailureState';
import { StorageBannerLayout } from './StorageBannerLayout';
import { useStackOptions } from './useStackOptions';

function RootStack() {
  const isOnboarded = useDiaryState(({ settings }) => settings.onboardingDone && settings.disclaimerAccepted);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isOnboarded} redirectTo="onboarding">
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded} redirectTo="(diary)">
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const launchStatus = useDiaryState((state) => state.launchStatus);
  const { loadDiary } = useDiaryActions();
  const isLoading = launchStatus === 'loading' || !(areFontsLoaded || fontError);
  useDiaryLifecycle();
  useReminderLifecycle(!isLoading && launchStatus === 'ready');
  useUndoTimer();

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (launchStatus !== 'ready') {
    return (
      <Screen>
        <ReadFailureState failure={launchStatus} onRetry={() => void loadDiary()} />
      </Screen>
    );
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StorageBannerLayout>
          <RootStack />
        </StorageBannerLayout>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
