import { screen } from '@testing-library/react-native';

import { createEntry, CURRENT_DATE } from '../../../test/fakes/records';
import { readStoredEntries } from '../../../test/fakes/storedDiary';
import { renderApp } from '../../../test/renderApp';
import { getButton } from '../../../test/screenActions';

const date = '2027-01-13';
const previousEntries = [
  createEntry({ date, foodId: 'spinach', meal: 'lunch' }),
  createEntry({ date, categoryId: 'fruits', foodId: 'apple', meal: 'breakfast' }),
];

async function openSheet(entries = previousEntries) {
  const app = await renderApp({ entries });
  await app.user.press(getButton('Repeat from yesterday'));
  return app;
}

function listCopiedFoodIds(storage) {
  return readStoredEntries(storage)
    .filter((entry) => entry.date === CURRENT_DATE)
    .map((entry) => entry.foodId);
}

it('copies the checked entries', async () => {
  const { user, storage } = await openSheet();

  await user.press(screen.getByRole('checkbox', { name: 'Apple' }));
  await user.press(getButton('Add 1 entry'));

  expect(listCopiedFoodIds(storage)).toEqual(['spinach']);
});

it('copies only the filtered meal', async () => {
  const { user, storage } = await openSheet();

  await user.press(screen.getByRole('radio', { name: 'Breakfast' }));
  await user.press(getButton('Add 1 entry'));

  expect(listCopiedFoodIds(storage)).toEqual(['apple']);
});

it('takes the whole batch back with one Undo', async () => {
  const { user, storage } = await openSheet();
  await user.press(getButton('Add 2 entries'));

  await user.press(getButton('Undo'));

  expect(readStoredEntries(storage)).toEqual(previousEntries);
});

it('copies an entry whose food no longer exists as one without a food', async () => {
  const { user, storage } = await openSheet([createEntry({ date, foodId: 'missing' })]);

  await user.press(getButton('Add 1 entry'));

  expect(listCopiedFoodIds(storage)).toEqual([null]);
});

it('says when the previous day has no entries', async () => {
  await openSheet([]);

  expect(screen.getByText('Nothing to repeat')).toBeOnTheScreen();
});

it('leaves an entry of a hidden category unchecked', async () => {
  await openSheet([createEntry({ date, categoryId: 'water' })]);

  expect(screen.getByRole('checkbox', { name: 'Water' })).not.toBeChecked();
});

it('leaves unchecked as many equal entries as the day already has', async () => {
  const { user, storage } = await openSheet(
    [date, date, CURRENT_DATE].map((entryDate) => createEntry({ date: entryDate, foodId: 'carrot' })),
  );

  await user.press(getButton('Add 1 entry'));

  expect(listCopiedFoodIds(storage)).toEqual(['carrot', 'carrot']);
});
