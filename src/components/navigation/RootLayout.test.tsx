import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createEntry } from '../../../test/fakes/records';
import { readStoredEntries, serializeDiary } from '../../../test/fakes/storedDiary';
import { advanceTime, changeAppState, renderApp } from '../../../test/renderApp';
import { getAddButton, getButton, queryButton } from '../../../test/screenActions';

const MONTH_KEY = 'gajo/entries/2027-01';
const items = serializeDiary({ entries: [createEntry({ date: '2026-12-30' }), createEntry()] });

async function launchWithStorage(prepareStorage) {
  const storage = createFakeStorage(items);
  prepareStorage(storage);
  return renderApp({ services: { storage } });
}

describe('when storage answers 2 s late', () => {
  const launchWithDelay = () =>
    launchWithStorage((storage) => storage.delayCalls({ method: 'getAllKeys' }, 2_000));

  it('neither writes nor shows onboarding before it has loaded', async () => {
    const { storage } = await launchWithDelay();

    await advanceTime(1_900);

    expect(storage.calls).toEqual([{ method: 'getAllKeys' }]);
    expect(queryButton('Next')).toBeNull();
  });

  it('shows the diary once it has loaded', async () => {
    await launchWithDelay();

    await advanceTime(2_000);

    expect(getButton('Vegetables, 1 of 3')).toBeOnTheScreen();
  });
});

describe.each([MONTH_KEY, 'gajo/categories'])('when reading %s fails once', (key) => {
  const launchWithFailure = () => launchWithStorage((storage) => storage.failCalls({ key }, 1));

  it('shows an error and leaves the document untouched', async () => {
    const { storage } = await launchWithFailure();

    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();
    expect(storage.items.get(key)).toBe(items[key]);
  });

  it('shows the diary after Retry', async () => {
    const { user } = await launchWithFailure();

    await user.press(getButton('Retry'));

    expect(getButton('Vegetables, 1 of 3')).toBeOnTheScreen();
  });
});

it('tells the user when a month was cut in half', async () => {
  await launchWithStorage((storage) => storage.items.set(MONTH_KEY, items[MONTH_KEY].slice(0, 100)));

  expect(screen.getByText(/^Part of your diary was damaged/)).toBeOnTheScreen();
});

it('asks for an update when a document has a newer version', async () => {
  await launchWithStorage((storage) => storage.items.set('gajo/settings', '{"version":2}'));

  expect(screen.getByText('This diary needs a newer Gajo')).toBeOnTheScreen();
});

describe('when a write fails', () => {
  async function logWithFailingWrite() {
    const app = await renderApp();
    app.storage.failCalls({ method: 'setItem' });
    await app.user.press(getAddButton());
    return app;
  }

  it('keeps the count and shows a banner', async () => {
    await logWithFailingWrite();

    expect(getButton('Vegetables, 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  it('keeps the banner while Retry fails', async () => {
    const { user } = await logWithFailingWrite();

    await user.press(getButton('Retry'));

    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  it('removes the banner when Retry succeeds', async () => {
    const { user, storage } = await logWithFailingWrite();
    storage.clearFaults();

    await user.press(getButton('Retry'));

    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  it('retries on return to the foreground', async () => {
    const { storage } = await logWithFailingWrite();
    storage.clearFaults();

    await changeAppState('background', 'active');

    expect(readStoredEntries(storage)).toHaveLength(1);
  });
});

it('leads from an unknown route to Today', async () => {
  const { user, getPathname } = await renderApp({ url: '/missing' });

  await user.press(getButton('Go to Today'));

  expect(getPathname()).toBe('/');
});

it('shows a translated error boundary when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function AdBanner() {
    throw new Error('injected render failure');
  }

  await renderApp({ locale: 'es-ES', services: { AdBanner } });

  expect(screen.getByText('Algo salió mal')).toBeOnTheScreen();
  consoleError.mockRestore();
});
