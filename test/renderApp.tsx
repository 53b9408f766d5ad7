import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '../src/providers/AppProviders';
import { setDeviceLocale } from './deviceLocale';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeStorage } from './fakes/fakeStorage';
import { serializeDiary } from './fakes/storedDiary';

// The Reanimated mock runs worklets during render, which strict mode would report for every animation.
jest.requireActual('react-native-reanimated').configureReanimatedLogger({ strict: false });

const appStateListeners = new Set();

/** Advances the fake timers and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Emits each of `appStates` in order, for example `changeAppState('background', 'active')`. */
export async function changeAppState(...appStates) {
  for (const appState of appStates) {
    await act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  }
  await advanceTime();
}

/**
 * Renders the whole app on fake services. `contents` are the fields of an onboarded diary (see
 * serializeDiary); `services` overrides fakes, and its `storage` takes the place of `contents`.
 * `routes` replaces route modules by their path under src/app.
 */
export async function renderApp({
  url = '/',
  locale = 'en-US',
  services: overrides,
  routes = {},
  ...contents
} = {}) {
  const services = createFakeServices({ storage: createFakeStorage(serializeDiary(contents)), ...overrides });
  setDeviceLocale(locale);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    if (eventName === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  });

  const { getPathname } = await renderRouter(
    { appDir: './src/app', overrides: routes },
    {
      initialUrl: url,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    },
  );
  await advanceTime();

  return {
    services,
    storage: services.storage,
    clock: services.clock,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname,

    /** Unmounts the app and launches it again on the same services. */
    async relaunchApp(options = {}) {
      await screen.unmount();
      return renderApp({ locale, services, routes, ...options });
    },
  };
}
