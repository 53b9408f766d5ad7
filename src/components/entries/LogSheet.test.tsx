import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createCustomFood, createEntry } from '../../../test/fakes/records';
import { readStoredData, readStoredEntries, serializeDiary } from '../../../test/fakes/storedDiary';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { getAddButton, getButton, longPressAddButton, queryButton } from '../../../test/screenActions';

async function openSheet(options) {
  const app = await renderApp(options);
  await longPressAddButton();
  return app;
}

async function searchFor(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
}

const getRadio = (name) => screen.getByRole('radio', { name });

it('opens on a long press without logging', async () => {
  const { getPathname, storage } = await openSheet();

  expect(getPathname()).toBe('/log');
  expect(readStoredEntries(storage)).toEqual([]);
});

it('opens by an accessibility action', async () => {
  const { getPathname } = await renderApp();

  await fireEvent(getAddButton(), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

  expect(getPathname()).toBe('/log');
});

it('adds the chosen food, amount and meal', async () => {
  const { user, storage } = await openSheet();

  await user.press(getButton('Broccoli'));
  await user.press(getButton('Half a serving more'));
  await user.press(getRadio('Lunch'));
  await user.press(getButton('Add'));

  expect(readStoredEntries(storage)).toMatchObject([{ foodId: 'broccoli', servings: 1.5, meal: 'lunch' }]);
});

it('previews the resulting count', async () => {
  const { user } = await openSheet({ entries: [createEntry({ servings: 2 })] });

  await user.press(getButton('Half a serving more'));

  expect(screen.getByText('Makes 3.5 / 3')).toBeOnTheScreen();
});

it('says what one serving of the chosen food is', async () => {
  const { user } = await openSheet({ locale: 'en-GB' });

  await user.press(getButton('Broccoli'));

  expect(screen.getByText('1 serving = ½ cup chopped, cooked (78 g)')).toBeOnTheScreen();
});

it('stores no entry when it is dismissed', async () => {
  const { user, storage } = await openSheet();
  await user.press(getButton('Broccoli'));
  await user.press(getButton('Half a serving more'));
  await user.press(getButton('Half a serving more'));

  await user.press(getButton('Close'));

  expect(readStoredEntries(storage)).toEqual([]);
});

it('stays on a past day when a food is created and added', async () => {
  const { user, storage } = await renderApp();
  await user.press(getButton(/^Tuesday, January 12/));
  await longPressAddButton();

  await searchFor('  Huauzontle ');
  await user.press(getButton('Add “Huauzontle”'));
  await user.press(getButton('Add'));

  const [food] = readStoredData(storage, 'gajo/foods').customFoods;
  expect(readStoredEntries(storage)).toMatchObject([{ date: '2027-01-12', foodId: food.id }]);
  expect(screen.getByRole('heading', { name: 'Tuesday, January 12' })).toBeOnTheScreen();
});

it('saves to the date that it shows after midnight', async () => {
  const { user, storage, clock } = await openSheet();
  clock.setTime('2027-01-15T00:01:00Z');
  await advanceTime(60_000);

  await user.press(getButton('Add'));

  expect(readStoredEntries(storage)).toMatchObject([{ date: '2027-01-14' }]);
});

it('does not offer to create a duplicate food', async () => {
  await openSheet();

  await searchFor(' BRÓCOLI ');

  expect(getRadio('Broccoli')).toBeOnTheScreen();
  expect(queryButton(/^Add “/)).toBeNull();
});

it('offers to restore a hidden food instead of creating it', async () => {
  const { user, storage } = await openSheet({ builtInOverrides: { broccoli: { archived: true } } });

  await searchFor('broccoli');
  await user.press(getButton('Use “Broccoli” again'));

  expect(readStoredData(storage, 'gajo/foods').builtInOverrides.broccoli.archived).toBe(false);
});

it('explains a food name that is too long', async () => {
  await openSheet();

  await searchFor('x'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

it('logs a search result of another category in that category', async () => {
  const { user, storage } = await openSheet();

  await searchFor('potato');
  await user.press(getRadio('Potato'));
  await user.press(getButton('Add'));

  expect(readStoredEntries(storage)).toMatchObject([{ categoryId: 'carbohydrates', foodId: 'potato' }]);
});

it('returns to its own category when a food of another is deselected', async () => {
  const { user, storage } = await openSheet();
  await searchFor('potato');
  await user.press(getRadio('Potato'));

  await user.press(getButton('Potato'));
  await user.press(getButton('Add'));

  expect(readStoredEntries(storage)).toMatchObject([{ categoryId: 'vegetables', foodId: null }]);
});

it('moves an edited entry to the category of the chosen food', async () => {
  const entry = createEntry();
  const { user, storage } = await renderApp({
    entries: [entry],
    url: `/log?categoryId=vegetables&entryId=${entry.id}`,
  });

  await searchFor('potato');
  await user.press(getRadio('Potato'));
  await user.press(getButton('Save'));

  expect(readStoredEntries(storage)).toEqual([{ ...entry, categoryId: 'carbohydrates', foodId: 'potato' }]);
});

it('finds a custom food whose name has no letters', async () => {
  await openSheet({ customFoods: [createCustomFood({ name: '🥬' })] });

  await searchFor('🥬');

  expect(getRadio('🥬')).toBeOnTheScreen();
});

it('can be closed while its month is unreadable', async () => {
  const storage = createFakeStorage(serializeDiary({ entries: [createEntry()] }));
  storage.failCalls({ key: 'gajo/entries/2027-01' });
  const { user, getPathname } = await renderApp({ services: { storage }, url: '/log?categoryId=vegetables' });

  await user.press(getButton('Close'));

  expect(getPathname()).toBe('/');
});

it('adds the food whose name was typed but not pressed', async () => {
  const { user, storage } = await openSheet();

  await searchFor('tomato');
  await user.press(getButton('Add'));

  expect(readStoredEntries(storage)).toMatchObject([{ foodId: 'tomato' }]);
});

it('disables Add while the typed name identifies no food', async () => {
  await openSheet();

  await searchFor('Huauzontle');

  expect(getButton('Add')).toBeDisabled();
});
