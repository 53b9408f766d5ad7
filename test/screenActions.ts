import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getTab(name) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export function getAddButton(name = 'Vegetables') {
  return getButton(`Add one serving of ${name}`);
}

export async function longPressAddButton(name = 'Vegetables') {
  await act(() => fireGestureHandler(getByGestureTestId(`Add one serving of ${name}`)));
  await advanceTime();
}

export async function swipeEntry(entry, translationX = -200) {
  const events = [{ translationX: 0 }, { translationX: translationX / 2 }, { translationX }];
  await act(() => fireGestureHandler(getByGestureTestId(`swipe-${entry.id}`), events));
  await advanceTime();
}

export async function renderGuideSearch(query, options = {}) {
  const app = await renderApp({ url: '/guide', ...options });
  await app.user.paste(screen.getByRole('searchbox'), query);
  return app;
}
