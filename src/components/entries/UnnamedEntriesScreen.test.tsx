import { screen } from '@testing-library/react-native';

import { createEntry } from '../../../test/fakes/records';
import { readStoredEntries } from '../../../test/fakes/storedDiary';
import { renderApp } from '../../../test/renderApp';
import { getButton } from '../../../test/screenActions';

it('assigns a food to an entry in one tap', async () => {
  const { user, storage } = await renderApp({
    entries: [createEntry({ date: '2027-01-12' })],
    url: '/assign-foods?startDate=2027-01-11&endDate=2027-01-17',
  });

  await user.press(getButton('Broccoli'));

  expect(readStoredEntries(storage)).toMatchObject([{ date: '2027-01-12', foodId: 'broccoli' }]);
});

it('rejects a range longer than 12 weeks', async () => {
  await renderApp({ url: '/assign-foods?startDate=2020-01-01&endDate=2027-01-17' });

  expect(screen.getByText('This page is not here')).toBeOnTheScreen();
});
