import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../../../../test/fakes/fakeStorage';
import { createCustomFood, createEntry, CURRENT_DATE } from '../../../../test/fakes/records';
import { readStoredEntries, serializeDiary } from '../../../../test/fakes/storedDiary';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenActions';

const FOOD_URL = '/reference/food/black-beans';
const DISH_URL = '/reference/dish/pizza';

describe('food detail', () => {
  it.each([
    ['en-US', '129 g / 4.6 oz'],
    ['en-GB', '129 g'],
  ])('shows the amount on a %s device as %s', async (locale, expectedAmount) => {
    await renderApp({ url: FOOD_URL, locale });
    expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
  });

  it('shows the caution of a food', async () => {
    await renderApp({ url: '/reference/food/cassava' });
    expect(screen.getByText(/Always cook cassava/)).toBeOnTheScreen();
  });

  it('keeps the catalog serving beside the note of the user', async () => {
    await renderApp({ url: FOOD_URL, builtInOverrides: { 'black-beans': { servingNote: '1 ladle' } } });
    expect(screen.getByText('1 ladle')).toBeOnTheScreen();
    expect(screen.getByText('¾ cup, cooked')).toBeOnTheScreen();
  });

  it('shows the category portion for a custom food without a note', async () => {
    await renderApp({
      url: '/reference/food/kimchi-mix',
      customFoods: [createCustomFood({ id: 'kimchi-mix', name: 'Kimchi mix' })],
    });
    expect(screen.getByText('The usual serving of Vegetables')).toBeOnTheScreen();
  });

  it('logs one serving to the category that the food was moved to', async () => {
    const builtInOverrides = { 'black-beans': { categoryId: 'proteins' } };
    const { user, storage } = await renderApp({ url: FOOD_URL, builtInOverrides });
    await user.press(getButton('Log 1 serving today'));
    expect(readStoredEntries(storage)).toMatchObject([
      { categoryId: 'proteins', foodId: 'black-beans', servings: 1, date: CURRENT_DATE },
    ]);
  });

  it('disables logging while the current month is unreadable', async () => {
    const storage = createFakeStorage(serializeDiary({ entries: [createEntry()] }));
    storage.failCalls({ method: 'getItem', key: 'gajo/entries/2027-01' });
    await renderApp({ url: FOOD_URL, services: { storage } });
    expect(getButton('Log 1 serving today')).toBeDisabled();
  });

  it('does not offer to log a hidden food', async () => {
    await renderApp({ url: FOOD_URL, builtInOverrides: { 'black-beans': { archived: true } } });
    expect(screen.getByText('This food is hidden')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log 1 serving today' })).toBeNull();
  });

  it('opens the food editor', async () => {
    const { user, getPathname } = await renderApp({ url: FOOD_URL });
    await user.press(getButton('Edit food'));
    expect(getPathname()).toBe('/foods/black-beans');
  });

  it('opens the sources', async () => {
    const { user } = await renderApp({ url: FOOD_URL });
    await user.press(getButton('Serving size'));
    expect(screen.getByRole('heading', { name: 'Gajo’s own choices' })).toBeOnTheScreen();
  });
});

describe('dish detail', () => {
  it('logs every part with one press', async () => {
    const { user, storage } = await renderApp({ url: DISH_URL });
    await user.press(getButton('Log this dish today'));
    expect(readStoredEntries(storage)).toMatchObject([
      { categoryId: 'carbohydrates', foodId: null, servings: 2, date: CURRENT_DATE },
      { categoryId: 'dairy', foodId: 'mozzarella', servings: 1.5, date: CURRENT_DATE },
      { categoryId: 'vegetables', foodId: 'tomato', servings: 0.5, date: CURRENT_DATE },
    ]);
  });

  it('removes every part with one Undo', async () => {
    const { user, storage } = await renderApp({ url: DISH_URL });
    await user.press(getButton('Log this dish today'));
    await user.press(getButton('Undo'));
    expect(readStoredEntries(storage)).toEqual([]);
  });

  it('omits an unchecked part', async () => {
    const { user, storage } = await renderApp({ url: DISH_URL });
    await user.press(screen.getByRole('checkbox', { name: 'Mozzarella' }));
    await user.press(getButton('Log this dish today'));
    expect(readStoredEntries(storage).map((entry) => entry.categoryId)).toEqual([
      'carbohydrates',
      'vegetables',
    ]);
  });

  it('disables logging when every part is unchecked', async () => {
    const { user } = await renderApp({ url: DISH_URL });
    for (const checkbox of screen.getAllByRole('checkbox')) {
      await user.press(checkbox);
    }
    expect(getButton('Log this dish today')).toBeDisabled();
  });

  it('opens from the list of dishes', async () => {
    const { user } = await renderApp({ url: '/reference/dishes' });
    await user.press(screen.getAllByRole('button')[1]);
    expect(screen.getByText('Gajo’s estimate')).toBeOnTheScreen();
  });
});

it('shows an answer when its question is pressed', async () => {
  const { user } = await renderApp({ url: '/reference/questions?questionId=unknown' });
  await user.press(getButton('Do potatoes count as vegetables?'));
  expect(screen.getByText(/In Gajo they go under Carbohydrates/)).toBeOnTheScreen();
});

it.each(['/reference/food/unknown', '/reference/dish/unknown'])(
  'shows the not-found page for %s',
  async (url) => {
    await renderApp({ url });
    expect(screen.getByText('This page is not here')).toBeOnTheScreen();
  },
);
