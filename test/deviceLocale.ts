import { useSyncExternalStore } from 'react';

const listeners = new Set();
let locales;
let calendars;

function addListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Sets what the expo-localization mock reports; wrap it in `act` while the app is rendered. */
export function setDeviceLocale(languageTag) {
  const [languageCode, regionCode] = languageTag.split('-');
  const isUnitedStates = regionCode === 'US';
  locales = [
    {
      languageTag,
      languageCode,
      regionCode,
      decimalSeparator: (1.5).toLocaleString(languageTag)[1],
      measurementSystem: isUnitedStates ? 'us' : 'metric',
    },
  ];
  calendars = [{ timeZone: 'UTC', uses24hourClock: !isUnitedStates }];
  listeners.forEach((listener) => listener());
}

setDeviceLocale('en-US');

export const expoLocalizationMock = {
  getLocales: () => locales,
  getCalendars: () => calendars,
  useLocales: () => useSyncExternalStore(addListener, () => locales),
  useCalendars: () => useSyncExternalStore(addListener, () => calendars),
};
