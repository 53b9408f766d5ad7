import { Stack, type NativeStackNavigationOptions } from 'expo-router';

import { radii } from '../../design-system';
import { useStackOptions } from './useStackOptions';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  // With several detents, Android lays the content out at the largest and the footer falls off screen.
  sheetAllowedDetents: [0.85],
  sheetCornerRadius: radii.sheet,
  sheetGrabberVisible: true,
};

/** The routes that require completed onboarding. */
export function DiaryLayout() {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="log" options={SHEET_OPTIONS} />
      <Stack.Screen name="copy-entries" options={SHEET_OPTIONS} />
    </Stack>
  );
}
