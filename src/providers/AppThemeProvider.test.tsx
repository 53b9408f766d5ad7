import { act, render, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { createFakeServices } from '../../test/fakes/fakeServices';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { serializeDiary } from '../../test/fakes/storedDiary';
import { Text, useTheme } from '../design-system';
import { AppProviders } from './AppProviders';
import { useDiaryActions } from './DiaryProvider';

jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

function ColorSchemeText() {
  const { loadDiary } = useDiaryActions();
  useEffect(() => void loadDiary(), [loadDiary]);
  return <Text>{useTheme().colorScheme}</Text>;
}

async function renderTheme(theme, systemColorScheme) {
  useColorScheme.mockReturnValue(systemColorScheme);
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  const storage = createFakeStorage(serializeDiary({ settings: { theme } }));
  await render(
    <AppProviders services={createFakeServices({ storage })}>
      <ColorSchemeText />
    </AppProviders>,
  );
  await act(() => new Promise(setImmediate));
}

it.each([
  ['system', 'light', 'light'],
  ['system', 'dark', 'dark'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
])('resolves the preference %s on a %s system to %s', async (theme, systemColorScheme, expectedScheme) => {
  await renderTheme(theme, systemColorScheme);

  expect(screen.getByText(expectedScheme)).toBeOnTheScreen();
});

it.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
])('passes the preference %s to the keyboard and pickers as %s', async (theme, expectedScheme) => {
  await renderTheme(theme, 'light');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it.each([
  ['light', 'dark', '#F7F3EA'],
  ['dark', 'light', '#171813'],
])(
  'colors the status bar and the root background for the %s theme',
  async (theme, oppositeScheme, expectedColor) => {
    await renderTheme(theme, oppositeScheme);

    expect(StatusBar.mock.lastCall[0].style).toBe(oppositeScheme);
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(expectedColor);
  },
);
