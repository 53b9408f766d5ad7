import {
  appendCustomCategory,
  createBuiltInCategories,
  createCustomFood,
  createEntry,
} from '../../test/fakes/records';
import { readStoredData, readStoredEntries } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';

const OLD_DATE = '2024-01-10';
const OLD_MONTH_KEY = 'gajo/entries/2024-01';

describe('deleting a custom category', () => {
  const categories = appendCustomCategory(createBuiltInCategories());
  const hemp = createCustomFood({ name: 'Hemp', categoryId: 'seeds' });
  const otherEntry = createEntry({ date: OLD_DATE });
  const entries = [
    createEntry({ categoryId: 'seeds', date: OLD_DATE, foodId: hemp.id }),
    otherEntry,
    createEntry({ categoryId: 'seeds' }),
  ];
  const launchWithSeeds = (contents) =>
    launchStore({ categories, entries, customFoods: [hemp], ...contents });

  it('counts entries in months that have not loaded', async () => {
    const { actions } = await launchWithSeeds();

    expect(await actions.countCategoryContents('seeds')).toEqual({ entryCount: 2, foodCount: 1 });
  });

  it('removes its three-year-old entries and no other entry', async () => {
    const { actions, storage } = await launchWithSeeds();

    await actions.deleteCategory('seeds');

    expect(readStoredEntries(storage)).toEqual([otherEntry]);
  });

  it('deletes nothing when a month cannot be read', async () => {
    const { actions, storage } = await launchWithSeeds();
    storage.failCalls({ key: OLD_MONTH_KEY });

    await expect(actions.deleteCategory('seeds')).rejects.toThrow('2024-01');

    expect(readStoredEntries(storage)).toEqual(entries);
  });

  it('keeps the category when a month cannot be written', async () => {
    const { actions, storage } = await launchWithSeeds();
    storage.failCalls({ method: 'setItem', key: OLD_MONTH_KEY });

    await expect(actions.deleteCategory('seeds')).rejects.toThrow('write failed');

    expect(readStoredData(storage, 'gajo/categories')).toEqual(categories);
  });

  it('archives one of its foods that an entry of another category names', async () => {
    const { actions, getState } = await launchWithSeeds({ entries: [createEntry({ foodId: hemp.id })] });

    await actions.deleteCategory('seeds');

    expect(getState().foodsById.get(hemp.id)).toMatchObject({ categoryId: 'vegetables', archived: true });
  });

  it('archives such a food in the category of its latest entry', async () => {
    const { actions, getState } = await launchWithSeeds({
      entries: [
        createEntry({ foodId: hemp.id, date: OLD_DATE }),
        createEntry({ foodId: hemp.id, categoryId: 'fruits' }),
      ],
    });

    await actions.deleteCategory('seeds');

    expect(getState().foodsById.get(hemp.id).categoryId).toBe('fruits');
  });

  it('returns a built-in food to its catalog category', async () => {
    const { actions, getState } = await launchWithSeeds({
      builtInOverrides: { almonds: { categoryId: 'seeds' } },
    });

    await actions.deleteCategory('seeds');

    expect(getState().foodsById.get('almonds').categoryId).toBe('nuts-seeds');
  });

  it('removes an entry that is logged while the deletion is being saved', async () => {
    const { actions, storage } = await launchWithSeeds();
    storage.interceptCalls(({ method, key }) => {
      if (method === 'setItem' && key === 'gajo/foods') {
        storage.clearFaults();
        actions.addEntry({ categoryId: 'seeds' });
      }
    });

    await actions.deleteCategory('seeds');
    await actions.flushWrites();

    expect(readStoredEntries(storage)).toEqual([otherEntry]);
  });

  it('clears the undo stack', async () => {
    const { actions, getState } = await launchWithSeeds();
    actions.deleteEntry(entries[2]);

    await actions.deleteCategory('seeds');

    expect(getState().undoStack).toEqual([]);
  });
});

it('refuses to delete a built-in category', async () => {
  const { actions } = await launchStore();

  await expect(actions.deleteCategory('fruits')).rejects.toThrow('not a custom category');
});

describe('removing a food', () => {
  const food = createCustomFood({ name: 'Calçot' });

  it('deletes a custom food without entries', async () => {
    const { actions, getState } = await launchStore({ customFoods: [food] });

    await actions.removeFood(food.id);

    expect(getState().foodsById.has(food.id)).toBe(false);
  });

  it('archives a custom food with an entry in a month that has not loaded', async () => {
    const entries = [createEntry({ date: OLD_DATE, foodId: food.id })];
    const { actions, getState } = await launchStore({ customFoods: [food], entries });

    await actions.removeFood(food.id);

    expect(getState().foodsById.get(food.id).archived).toBe(true);
  });

  it('does not let Undo restore an entry of the deleted food', async () => {
    const entry = createEntry({ foodId: food.id });
    const { actions, getState } = await launchStore({ customFoods: [food], entries: [entry] });
    actions.deleteEntry(entry);

    await actions.removeFood(food.id);

    expect(getState().undoStack).toEqual([]);
  });

  it('archives a built-in food', async () => {
    const { actions } = await launchStore();

    expect(await actions.removeFood('broccoli')).toBe('archived');
  });
});
