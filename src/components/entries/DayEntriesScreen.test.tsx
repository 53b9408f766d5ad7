import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEntry } from '../../../test/fakes/records';
import { readStoredEntries } from '../../../test/fakes/storedDiary';
import { renderApp } from '../../../test/renderApp';
import { getButton, swipeEntry } from '../../../test/screenActions';

const entries = [
  createEntry({ foodId: 'spinach', servings: 0.5, meal: 'breakfast', createdAt: '2027-01-14T08:10:00.000Z' }),
  createEntry({ foodId: 'broccoli', createdAt: '2027-01-15T09:00:00.000Z' }),
  createEntry({ foodId: 'carrot' }),
];

const openDayEntries = () => renderApp({ entries, url: '/entries/vegetables', locale: 'en-GB' });

it('shows the food, amount, meal and time of an entry', async () => {
  await openDayEntries();

  expect(getButton('Spinach, 0.5 servings, Breakfast, 08:10')).toBeOnTheScreen();
});

it('omits the time of an entry that was logged on another date', async () => {
  await openDayEntries();

  expect(getButton('Broccoli, 1 serving')).toBeOnTheScreen();
});

it('keeps an entry after a short swipe', async () => {
  const { storage } = await openDayEntries();

  await swipeEntry(entries[0], -40);

  expect(readStoredEntries(storage)).toEqual(entries);
});

it('restores two deleted entries with their ids and order', async () => {
  const { user, storage } = await openDayEntries();
  await user.press(getButton('Delete Spinach'));
  await user.press(getButton('Delete Broccoli'));

  await user.press(getButton('Undo'));
  await user.press(getButton('Undo'));

  expect(readStoredEntries(storage)).toEqual(entries);
});

describe('editing an entry', () => {
  async function halveBroccoli() {
    const app = await openDayEntries();
    await app.user.press(getButton('Broccoli, 1 serving'));
    await app.user.press(getButton('Half a serving less'));
    await app.user.press(getButton('Save'));
    return app;
  }

  it('keeps its id and index', async () => {
    const { storage } = await halveBroccoli();

    expect(readStoredEntries(storage)[1]).toEqual({ ...entries[1], servings: 0.5 });
  });

  it('can be undone', async () => {
    const { user, storage } = await halveBroccoli();

    await user.press(getButton('Undo'));

    expect(readStoredEntries(storage)).toEqual(entries);
  });
});

it('opens the sheet from its button', async () => {
  const { user, getPathname } = await openDayEntries();

  await user.press(getButton('Add to Vegetables'));

  expect(getPathname()).toBe('/log');
});

it('links its serving reference to the Guide', async () => {
  const { user, getPathname } = await openDayEntries();

  await user.press(screen.getByRole('link', { name: /^1 serving = / }));

  expect(getPathname()).toBe('/guide');
});

it('announces each of two deletions with the same text', async () => {
  const { user } = await renderApp({ entries: [createEntry(), createEntry()], url: '/entries/vegetables' });
  await user.press(screen.getAllByRole('button', { name: 'Delete Vegetables' })[0]);
  jest.clearAllMocks();

  await user.press(getButton('Delete Vegetables'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Removed Vegetables', {
    queue: true,
  });
});
