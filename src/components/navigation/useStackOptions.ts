import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '../../design-system';

/** Every page draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colors.background } };
}
