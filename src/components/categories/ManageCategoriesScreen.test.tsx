import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressControl,
  pressTwice,
  readStoredCategories,
  readStoredCategory,
} from '../../../test/editorActions';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createCustomFood,
  createEntry,
} from '../../../test/fakes/records';
import { readStoredEntries } from '../../../test/fakes/storedDiary';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { getMonthKey } from '../../storage/keys';

const categories = appendCustomCategory(createBuiltInCategories());

describe('list', () => {
  it('moves a category past a hidden neighbor', async () => {
    const { storage } = await renderApp({ url: '/categories', categories });

    await pressControl('Reorder');
    await pressControl('Move Seeds up');

    expect(
      readStoredCategories(storage)
        .slice(-3)
        .map(({ id }) => id),
    ).toEqual(['seeds', 'dairy', 'water']);
  });

  it('cannot move the first category up', async () => {
    await renderApp({ url: '/categories' });

    await pressControl('Reorder');

    expect(screen.getByRole('button', { name: 'Move Vegetables up' })).toBeDisabled();
  });

  it('restores an archived category', async () => {
    const { storage } = await renderApp({ url: '/categories', categories });
    await pressControl('Seeds');
    await pressControl('Archive category');

    await pressControl('Restore Seeds');

    expect(readStoredCategory(storage, 'seeds')).toMatchObject({ archived: false, active: true });
  });

  it('lists a category as hidden after its switch is turned off', async () => {
    await renderApp({ url: '/categories' });
    await pressControl('Dairy');

    await pressControl('Show on Today', 'switch');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Show Dairy' })).toBeOnTheScreen();
  });
});

describe('presets', () => {
  async function selectMediterranean() {
    const app = await renderApp({ url: '/categories/presets', categories });
    await pressControl('Mediterranean', 'radio');
    return app;
  }

  it('previews a changed target without storing it', async () => {
    const { storage } = await selectMediterranean();

    expect(screen.getByLabelText('Vegetables, from 3 a day to 5 a day')).toBeOnTheScreen();
    expect(readStoredCategories(storage)).toEqual(categories);
  });

  it('shows the basis of the selected preset', async () => {
    await selectMediterranean();

    expect(screen.getByText(/Mediterranean Diet Foundation/)).toBeOnTheScreen();
  });

  it('changes built-in targets only', async () => {
    const { storage } = await selectMediterranean();

    await pressControl('Use Mediterranean');

    expect(readStoredCategory(storage, 'vegetables').target).toBe(5);
    expect(readStoredCategory(storage, 'seeds')).toEqual(categories.at(-1));
  });

  it('restores the targets and their history with one Undo after a double tap', async () => {
    const { storage } = await selectMediterranean();
    await pressTwice('Use Mediterranean');

    await pressControl('Undo');

    expect(readStoredCategories(storage)).toEqual(categories);
  });
});

describe('deletion', () => {
  const OLD_MONTH_KEY = getMonthKey('2024-01');
  const otherEntry = createEntry({ date: '2024-01-10' });
  const entries = [
    createEntry({ categoryId: 'seeds', date: '2024-01-10' }),
    otherEntry,
    createEntry({ categoryId: 'seeds' }),
  ];

  async function openSeedsEditor(options) {
    const app = await renderApp({ url: '/categories', categories, entries, ...options });
    await pressControl('Seeds');
    return app;
  }

  it('is not offered for a built-in', async () => {
    await renderApp({ url: '/categories/fruits' });

    expect(screen.queryByRole('button', { name: 'Delete category' })).toBeNull();
  });

  it('counts entries that are three years old, and foods', async () => {
    const { services } = await openSeedsEditor({
      customFoods: [createCustomFood({ name: 'Hemp', categoryId: 'seeds' })],
    });

    await pressControl('Delete category');
    await pressControl('Delete with its entries');

    expect(services.confirmations).toMatchObject([
      { message: 'This also deletes 2 entries and 1 food. It cannot be undone.' },
    ]);
  });

  it('removes the category and its entries, and no other entry', async () => {
    const { storage } = await openSeedsEditor();

    await pressControl('Delete category');
    await pressControl('Delete with its entries');

    expect(readStoredCategory(storage, 'seeds')).toBeUndefined();
    expect(readStoredEntries(storage)).toEqual([otherEntry]);
  });

  it('keeps every entry when archiving is chosen', async () => {
    const { storage } = await openSeedsEditor();

    await pressControl('Delete category');
    await pressControl('Archive instead');

    expect(readStoredCategory(storage, 'seeds').archived).toBe(true);
    expect(readStoredEntries(storage)).toEqual(entries);
  });

  it('deletes nothing when the confirmation is declined', async () => {
    const { storage } = await openSeedsEditor({ services: { confirmationResult: false } });

    await pressControl('Delete category');
    await pressControl('Delete with its entries');

    expect(readStoredEntries(storage)).toEqual(entries);
  });

  it('asks only once for an edited category without entries', async () => {
    const { services, getPathname } = await openSeedsEditor({ entries: [] });
    await fillField('Target', '4');

    await pressTwice('Delete category');

    expect(services.confirmations).toMatchObject([{ title: 'Delete “Seeds”?' }]);
    expect(getPathname()).toBe('/categories');
  });

  it('also leaves the Day entries page of the deleted category', async () => {
    const { getPathname } = await renderApp({ categories, entries });
    await pressControl('Seeds, 1 of 1');
    await pressControl(/^Edit/);

    await pressControl('Delete category');
    await pressControl('Delete with its entries');

    expect(getPathname()).toBe('/');
  });

  it('goes to Today when the editor was opened by a link', async () => {
    const { getPathname } = await renderApp({ url: '/categories/seeds', categories });

    await pressControl('Delete category');

    expect(getPathname()).toBe('/');
  });

  it('does not navigate when the user left during a slow deletion', async () => {
    const { storage, getPathname } = await openSeedsEditor();
    await pressControl('Delete category');
    storage.delayCalls({ key: OLD_MONTH_KEY }, 1_000);
    await pressControl('Delete with its entries');

    await pressControl('Back');
    await advanceTime(2_000);

    expect(readStoredCategory(storage, 'seeds')).toBeUndefined();
    expect(getPathname()).toBe('/categories');
  });

  it('deletes nothing when a month cannot be read', async () => {
    const { storage } = await openSeedsEditor();
    storage.failCalls({ method: 'getItem', key: OLD_MONTH_KEY });

    await pressControl('Delete category');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was deleted/);
    expect(readStoredEntries(storage)).toEqual(entries);
  });

  async function failDeletionWrite() {
    const app = await openSeedsEditor();
    app.storage.failCalls({ method: 'setItem' });
    await pressControl('Delete category');
    await pressControl('Delete with its entries');
    return app;
  }

  it('keeps the category and says so when a write fails', async () => {
    const { storage } = await failDeletionWrite();

    expect(screen.getByText(/The deletion could not be finished/)).toBeOnTheScreen();
    expect(readStoredCategory(storage, 'seeds')).toBeDefined();
  });

  it('completes a failed deletion on a second attempt', async () => {
    const { storage } = await failDeletionWrite();
    storage.clearFaults();

    await pressControl('Try deleting again');

    expect(readStoredCategory(storage, 'seeds')).toBeUndefined();
    expect(readStoredEntries(storage)).toEqual([otherEntry]);
  });
});
