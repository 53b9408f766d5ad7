import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { createExampleWeekEntries } from '../../../test/fakes/exampleWeek';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createEntry, createUniformCategories } from '../../../test/fakes/records';
import { readStoredEntries } from '../../../test/fakes/storedDiary';
import { advanceTime, changeAppState, renderApp } from '../../../test/renderApp';
import { getAddButton, getButton, queryButton } from '../../../test/screenActions';

describe('the summary', () => {
  it.each(['3 of 8 on target', 'To go today: Vegetables, Dairy', 'Behind this week: Legumes'])(
    'reads "%s" in the worked example',
    async (text) => {
      await renderApp({ entries: createExampleWeekEntries() });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('shows the count and "No targets set" when every target is 0', async () => {
    await renderApp({
      categories: createUniformCategories({ target: 0 }),
      entries: [createEntry({ servings: 2 })],
    });

    expect(getButton('Vegetables, 2')).toBeOnTheScreen();
    expect(screen.getByText('No targets set')).toBeOnTheScreen();
  });

  it('links to Manage categories when all are hidden', async () => {
    const { user, getPathname } = await renderApp({ categories: createUniformCategories({ active: false }) });

    await user.press(getButton('Manage categories'));

    expect(getPathname()).toBe('/categories');
  });
});

describe('the date', () => {
  const mondayEntries = [createEntry({ date: '2027-01-11', servings: 2 })];

  it('logs to the new day after a resume the next morning', async () => {
    const clock = createFakeClock('2027-01-11T23:00:00Z');
    const { user } = await renderApp({ entries: mondayEntries, services: { clock } });
    await changeAppState('background');
    clock.setTime('2027-01-12T08:00:00Z');
    await changeAppState('active');

    await user.press(getAddButton());

    expect(getButton('Vegetables, 1 of 3')).toBeOnTheScreen();
    await user.press(getButton('Previous day'));
    expect(getButton('Vegetables, 2 of 3')).toBeOnTheScreen();
  });

  it('changes at midnight while the app is open', async () => {
    const clock = createFakeClock('2027-01-11T23:59:30Z');
    await renderApp({ services: { clock } });

    clock.setTime('2027-01-12T00:00:00Z');
    await advanceTime(30_000);

    expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
  });

  it('reads Monday 11 on Today and Day entries on Monday evening in Mexico City', async () => {
    const clock = createFakeClock('2027-01-12T03:00:00Z', 'America/Mexico_City');
    const { user } = await renderApp({ entries: mondayEntries, services: { clock } });
    expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
    expect(getButton(/^Monday, January 11/)).toBeSelected();

    await user.press(getButton('Vegetables, 2 of 3'));

    expect(screen.getByRole('heading', { name: 'Monday, January 11' })).toBeOnTheScreen();
  });

  it('logs to a past day that is selected in the week strip', async () => {
    const { user, storage } = await renderApp();
    await user.press(getButton(/^Tuesday, January 12/));

    await user.press(getAddButton());

    expect(readStoredEntries(storage)).toMatchObject([{ date: '2027-01-12' }]);
  });

  it('returns with "Back to today"', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Previous day'));

    await user.press(getButton('Back to today'));

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('the snackbar', () => {
  async function logVegetables(options) {
    const app = await renderApp(options);
    await app.user.press(getAddButton());
    return app;
  }

  it('announces the new count', async () => {
    await logVegetables();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Vegetables, 1 of 3',
      { queue: true },
    );
  });

  it('names the food with a second tap', async () => {
    const { user, storage } = await logVegetables();

    await user.press(getButton('Broccoli'));

    expect(readStoredEntries(storage)).toMatchObject([{ foodId: 'broccoli' }]);
  });

  it('keeps its chips in order after one is pressed', async () => {
    const { user } = await logVegetables();
    const listChips = () => screen.getAllByRole('button', { name: /^(Tomato|Broccoli|Spinach)$/ });
    const chips = listChips();

    await user.press(chips.at(-1));

    expect(listChips()).toEqual(chips);
  });

  it('removes a named entry with one Undo', async () => {
    const { user, storage } = await logVegetables();
    await user.press(getButton('Broccoli'));

    await user.press(getButton('Undo'));

    expect(readStoredEntries(storage)).toEqual([]);
  });

  it('opens the sheet on the entry from "Other…"', async () => {
    const { user, storage } = await logVegetables();

    await user.press(getButton('Other…'));
    await user.press(screen.getByRole('radio', { name: 'Artichoke' }));
    await user.press(getButton('Save'));

    expect(readStoredEntries(storage)).toMatchObject([{ foodId: 'artichoke' }]);
  });

  it('keeps its chips when Undo reveals an entry that has a food', async () => {
    const { user } = await logVegetables();
    await user.press(getButton('Broccoli'));
    await user.press(getAddButton('Fruits'));

    await user.press(getButton('Undo'));

    expect(getButton('Broccoli')).toBeSelected();
  });

  it('closes after 5 s', async () => {
    await logVegetables();

    await advanceTime(5_000);

    expect(queryButton('Undo')).toBeNull();
  });

  it('restarts its timer with each action', async () => {
    const { user } = await logVegetables();
    await advanceTime(4_000);

    await user.press(getAddButton());
    await advanceTime(4_000);

    expect(getButton('Undo')).toBeOnTheScreen();
  });

  it('stays while it is touched', async () => {
    await logVegetables();

    await fireEvent(screen.getByTestId('undo-snackbar'), 'touchStart');
    await advanceTime(30_000);

    expect(getButton('Undo')).toBeOnTheScreen();
  });

  it('stays longer with a screen reader', async () => {
    await logVegetables({ services: { isScreenReaderEnabled: async () => true } });

    await advanceTime(15_000);

    expect(getButton('Undo')).toBeOnTheScreen();
  });
});

it('keeps 20 taps within a second after a relaunch', async () => {
  const { storage, relaunchApp } = await renderApp();
  storage.delayCalls({ method: 'setItem' }, 120);
  for (let tapCount = 0; tapCount < 20; tapCount++) {
    await fireEvent.press(getAddButton());
    await advanceTime(45);
  }
  await advanceTime(500);

  await relaunchApp();

  expect(getButton('Vegetables, 20 of 3')).toBeOnTheScreen();
});

it('shows the long-press hint only once', async () => {
  const { user, relaunchApp } = await renderApp({ settings: { longPressHintShown: false } });
  await user.press(getAddButton());
  await user.press(getButton('Got it'));

  await relaunchApp();

  expect(queryButton('Got it')).toBeNull();
});

it('renders the ad banner that the entry point supplies', async () => {
  await renderApp({ services: { AdBanner: () => <Text>Banner</Text> } });

  expect(screen.getByText('Banner')).toBeOnTheScreen();
});

it('keeps the long-press hint until Today is visible', async () => {
  const { user } = await renderApp({
    settings: { longPressHintShown: false },
    entries: [createEntry()],
    url: '/entries/vegetables',
  });
  await advanceTime(60_000);

  await user.press(getButton('Back'));

  expect(getButton('Got it')).toBeOnTheScreen();
});
