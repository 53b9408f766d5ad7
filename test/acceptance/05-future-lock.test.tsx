import { screen } from '@testing-library/react-native';

import { readStoredEntries } from '../fakes/storedDiary';
import { renderApp } from '../renderApp';
import { getButton, queryButton } from '../screenActions';

it.each(['Next day', 'Friday, January 15'])('disables "%s" on the current date', async (name) => {
  await renderApp();

  expect(getButton(name)).toBeDisabled();
});

it.each([
  ['/log?categoryId=vegetables&date=2027-01-15', 'That day has not come yet'],
  ['/copy-entries?date=2027-01-15', 'That day has not come yet'],
  ['/log?categoryId=vegetables&date=2027-02-30', 'That is not a date'],
  ['/log?categoryId=missing', 'This category does not exist'],
  ['/entries/missing', 'This category does not exist'],
  ['/log?categoryId=vegetables&entryId=missing', 'This entry is no longer here'],
])('answers the deep link %s with a message and stores nothing', async (url, message) => {
  const { storage } = await renderApp({ url });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(queryButton(/^Add/)).toBeNull();
  expect(readStoredEntries(storage)).toEqual([]);
});

it('stores nothing when westward travel puts an open sheet in the future', async () => {
  const { user, clock, storage } = await renderApp({ url: '/log?categoryId=vegetables&date=2027-01-14' });
  clock.setTime('2027-01-14T02:00:00Z');
  clock.setTimeZone('America/Mexico_City');

  await user.press(getButton('Add'));

  expect(screen.getByText('That day has not come yet')).toBeOnTheScreen();
  expect(readStoredEntries(storage)).toEqual([]);
});
