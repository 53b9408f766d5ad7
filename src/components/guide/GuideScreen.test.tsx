import { router } from 'expo-router';
import { act, screen, within } from '@testing-library/react-native';

import { createExampleWeekEntries } from '../../../test/fakes/exampleWeek';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createCustomFood,
  createEntry,
  CURRENT_DATE,
} from '../../../test/fakes/records';
import { readStoredEntries, serializeDiary } from '../../../test/fakes/storedDiary';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { getButton, getTab, renderGuideSearch } from '../../../test/screenActions';
import * as foodCatalog from '../../content/foodCatalog';

const LEGUMES_URL = '/guide?categoryId=legumes';

const getRadio = (name: string) => screen.getByRole('radio', { name });
const listSuggestionNames = () =>
  within(screen.getByTestId('food-suggestions'))
    .getAllByRole('button')
    .map((card) => card.props.accessibilityLabel);

async function navigateTo(url: string) {
  await act(() => router.navigate(url));
  await advanceTime();
}

describe('serving sizes', () => {
  it('shows the hand measure of the selected category', async () => {
    const { user } = await renderApp({ url: '/guide' });
    await user.press(getRadio('Proteins'));
    expect(screen.getByText('Your palm')).toBeOnTheScreen();
  });

  it('shows the suggested frequency on request', async () => {
    const { user } = await renderApp({ url: LEGUMES_URL });
    await user.press(getButton('How often'));
    expect(screen.getByText(/at least four servings a week/)).toBeOnTheScreen();
  });

  it('marks only the foods logged in the current week', async () => {
    const entries = [
      createEntry({ categoryId: 'legumes', foodId: 'black-beans', date: '2027-01-11' }),
      createEntry({ categoryId: 'legumes', foodId: 'baked-beans', date: '2027-01-10' }),
    ];
    await renderApp({ url: LEGUMES_URL, entries });
    expect(within(getButton('Black beans')).getByText('This week')).toBeOnTheScreen();
    expect(within(getButton('Baked beans')).queryByText('This week')).toBeNull();
  });

  it('shows a custom category and its food with their notes', async () => {
    await renderApp({
      url: '/guide?categoryId=seeds',
      categories: appendCustomCategory(createBuiltInCategories(), { defaultPortion: '1 spoon' }),
      customFoods: [createCustomFood({ name: 'Dukkah', categoryId: 'seeds', servingNote: '2 pinches' })],
    });
    expect(screen.getByText('Your serving: 1 spoon')).toBeOnTheScreen();
    expect(within(getButton('Dukkah')).getByText('2 pinches')).toBeOnTheScreen();
  });

  it('omits a hidden food', async () => {
    await renderApp({ url: LEGUMES_URL, builtInOverrides: { 'baked-beans': { archived: true } } });
    expect(getButton('Black beans')).toBeOnTheScreen();
    expect(screen.queryByText('Baked beans')).toBeNull();
  });

  it('opens the medical notice', async () => {
    const { user, getPathname } = await renderApp({ url: '/guide' });
    await user.press(getButton('Medical notice'));
    expect(getPathname()).toBe('/legal/medical-notice');
  });
});

describe('logging', () => {
  it('logs to the current date while Today shows a past day', async () => {
    const { user, storage } = await renderApp();
    await user.press(getButton('Previous day'));
    await navigateTo(LEGUMES_URL);
    await user.press(getButton('Add one serving of Black beans'));
    expect(readStoredEntries(storage)).toMatchObject([
      { categoryId: 'legumes', foodId: 'black-beans', servings: 1, date: CURRENT_DATE },
    ]);
  });

  it('logs to the new date after midnight', async () => {
    const { user, storage, clock } = await renderApp({ url: LEGUMES_URL });
    clock.setTime('2027-01-15T00:00:01Z');
    await user.press(getButton('Add one serving of Black beans'));
    expect(readStoredEntries(storage)).toMatchObject([{ date: '2027-01-15' }]);
  });

  it('removes the entry on Undo', async () => {
    const { user, storage } = await renderApp({ url: LEGUMES_URL });
    await user.press(getButton('Add one serving of Black beans'));
    await user.press(getButton('Undo'));
    expect(readStoredEntries(storage)).toEqual([]);
  });

  it('shows a food of a hidden category on Today', async () => {
    const { user } = await renderApp({ url: '/guide?categoryId=water' });
    await user.press(getButton('Add one serving of Coffee'));
    await user.press(getTab('Today'));
    expect(getButton('Water, 1')).toBeOnTheScreen();
  });

  it('re-renders only the row of the logged food', async () => {
    const { user } = await renderApp({ url: '/guide?categoryId=water' });
    // A food row reads the details of its food on every render.
    const detailsSpy = jest.spyOn(foodCatalog, 'getFoodDetails');
    await user.press(getButton('Add one serving of Coffee'));
    const renderedFoodIds = detailsSpy.mock.calls.map(([foodId]) => foodId);
    detailsSpy.mockRestore();
    expect(renderedFoodIds).toEqual(['coffee']);
  });

  describe('when the current month is unreadable', () => {
    function renderWithUnreadableMonth() {
      const storage = createFakeStorage(serializeDiary({ entries: [createEntry()] }));
      storage.failCalls({ method: 'getItem', key: 'gajo/entries/2027-01' });
      return renderApp({ url: LEGUMES_URL, services: { storage } });
    }

    it('lists the foods without + buttons', async () => {
      await renderWithUnreadableMonth();
      expect(getButton('Black beans')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Add one serving/ })).toBeNull();
    });

    it('restores the + buttons after a successful Retry', async () => {
      const { user, storage } = await renderWithUnreadableMonth();
      storage.clearFaults();
      await user.press(getButton('Retry'));
      expect(getButton('Add one serving of Black beans')).toBeOnTheScreen();
    });
  });
});

describe('route parameters', () => {
  const IDEAS_URL = '/guide?view=ideas&categoryId=legumes';

  it.each(['view=x&categoryId=constructor', 'view=ideas&view=x&categoryId=fruits&categoryId=dairy'])(
    'falls back to all serving sizes for %s',
    async (params) => {
      await renderApp({ url: `/guide?${params}` });
      expect(getRadio('Serving sizes')).toBeChecked();
      expect(getRadio('All')).toBeChecked();
    },
  );

  it('applies a repeated link after the user changed the filter', async () => {
    const { user } = await renderApp({ url: IDEAS_URL });
    await user.press(getRadio('Serving sizes'));
    await user.press(getRadio('All'));
    await user.press(getTab('Week'));
    await navigateTo(IDEAS_URL);
    expect(getRadio('Variety ideas')).toBeChecked();
    expect(getRadio('Legumes')).toBeChecked();
  });

  it('clears the query on a repeated link', async () => {
    const { user } = await renderGuideSearch('kiwi', { url: IDEAS_URL });
    await user.press(getTab('Week'));
    await navigateTo(IDEAS_URL);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('keeps the query after a visit to another tab', async () => {
    const { user } = await renderGuideSearch('kiwi', { url: IDEAS_URL });
    await user.press(getTab('Week'));
    await user.press(getTab('Guide'));
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('kiwi');
  });

  it('keeps the query after a visit to a food', async () => {
    const { user } = await renderGuideSearch('kiwi');
    await user.press(getButton('Kiwi'));
    await user.press(getButton('Back'));
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('kiwi');
  });

  it('applies a repeated link from Day entries', async () => {
    const { user } = await renderApp();
    async function followServingLink() {
      await navigateTo('/entries/legumes');
      await user.press(screen.getByRole('link', { name: /1 serving =/ }));
    }
    await followServingLink();
    await user.press(getRadio('All'));
    await user.press(getTab('Today'));
    await followServingLink();
    expect(getRadio('Legumes')).toBeChecked();
  });
});

describe('variety ideas', () => {
  it('names the distinct foods of the week', async () => {
    const entries = ['carrot', 'broccoli', 'carrot'].map((foodId) => createEntry({ foodId }));
    const { user } = await renderApp({ url: '/guide?view=ideas', entries });
    await user.press(getButton('Which ones'));
    expect(screen.getByText('different foods this week').parent).toHaveTextContent(/^2\D/);
    expect(screen.getByText('Broccoli, Carrot')).toBeOnTheScreen();
  });

  it('links the servings without a food to the page that names them', async () => {
    const { user, getPathname } = await renderApp({ url: '/guide?view=ideas', entries: [createEntry()] });
    await user.press(getButton(/^1 serving/));
    expect(getPathname()).toBe('/assign-foods');
  });

  it('keeps the suggestions after one of them is logged', async () => {
    const { user } = await renderApp({ url: '/guide?view=ideas', entries: createExampleWeekEntries() });
    const suggestionNames = listSuggestionNames();
    await user.press(getButton(suggestionNames[0]));
    await user.press(getButton('Log 1 serving today'));
    await user.press(getButton('Back'));
    expect(listSuggestionNames()).toEqual(suggestionNames);
  });

  it('starts the written ideas with the category furthest below expected', async () => {
    await renderApp({ url: '/guide?view=ideas', entries: createExampleWeekEntries() });
    expect(screen.getAllByRole('heading', { name: /^Ideas/ })[0]).toHaveTextContent('Ideas · Legumes');
  });
});
