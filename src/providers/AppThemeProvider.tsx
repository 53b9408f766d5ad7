import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from '../design-system';
import { useDiaryState } from './DiaryProvider';

function RootBackground() {
  const backgroundColor = useTheme().colors.background;
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);
  return null;
}

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const preference = useDiaryState((state) => state.settings.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemColorScheme : preference;

  // The keyboard, pickers and alerts follow Appearance, not the React theme.
  useEffect(() => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference), [preference]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <RootBackground />
      {children}
    </ThemeProvider>
  );
}
