import { screen } from '@testing-library/react-native';

import { createEntry } from '../fakes/records';
import { readStoredEntries } from '../fakes/storedDiary';
import { advanceTime, renderApp } from '../renderApp';
import { getButton, swipeEntry } from '../screenActions';

const entry = createEntry({ foodId: 'broccoli' });

it('deletes an entry on a swipe', async () => {
  const { storage } = await renderApp({ entries: [entry], url: '/entries/vegetables' });

  await swipeEntry(entry);

  expect(readStoredEntries(storage)).toEqual([]);
});

it('restores the entry and the count when Undo is pressed within 5 s', async () => {
  const { user, storage } = await renderApp({ entries: [entry], url: '/entries/vegetables' });
  await swipeEntry(entry);
  await advanceTime(4_500);

  await user.press(getButton('Undo'));

  expect(readStoredEntries(storage)).toEqual([entry]);
  expect(screen.getByLabelText('Vegetables, 1 of 3, 2 to go')).toBeOnTheScreen();
});
