import { createFakeServices } from '../../test/fakes/fakeServices';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { appendCustomCategory, createBuiltInCategories, createEntry } from '../../test/fakes/records';
import { readStoredData, readStoredEntries, serializeDiary } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';
import { createDiaryStore } from './createDiaryStore';

const OLD_MONTH_KEY = 'gajo/entries/2024-01';
const categories = appendCustomCategory(createBuiltInCategories());
const recentEntry = createEntry({ categoryId: 'seeds' });
const entries = [createEntry({ date: '2024-01-10' }), recentEntry];

describe('an erase that fails at its last key', () => {
  async function launchAndFailErase() {
    const launched = await launchStore({ categories, entries });
    launched.storage.failCalls({ method: 'multiRemove', key: 'gajo/settings' });
    await expect(launched.actions.eraseAllData()).rejects.toThrow();
    await launched.actions.flushWrites();
    return launched;
  }

  it('stores the categories again', async () => {
    const { storage } = await launchAndFailErase();

    expect(readStoredData(storage, 'gajo/categories')).toEqual(categories);
  });

  it('stores the loaded months again', async () => {
    const { storage } = await launchAndFailErase();

    expect(readStoredEntries(storage)).toEqual([recentEntry]);
  });

  it('treats a removed month that had not loaded as empty', async () => {
    const { getState } = await launchAndFailErase();

    expect(getState().unloadedMonths).toEqual({});
  });
});

it('keeps reporting an unsaved change while an erase is in progress', async () => {
  const { actions, storage, getState } = await launchStore();
  storage.failCalls({ method: 'setItem' });
  actions.addEntry({ categoryId: 'fruits' });
  await actions.flushWrites();
  const reportedValues = new Set();
  storage.interceptCalls(async () => {
    await actions.flushWrites();
    reportedValues.add(getState().hasWriteFailed);
  });

  await actions.eraseAllData();

  expect([...reportedValues]).toEqual([true]);
});

it('saves a change that a subscriber makes when the state is reset', async () => {
  const services = createFakeServices({ storage: createFakeStorage(serializeDiary()) });
  const { getState, subscribe } = createDiaryStore(services);
  await getState().loadDiary();
  const unsubscribe = subscribe(() => {
    unsubscribe();
    getState().updateSettings({ theme: 'dark' });
  });

  await getState().eraseAllData();
  await getState().flushWrites();

  expect(readStoredData(services.storage, 'gajo/settings')).toMatchObject({ theme: 'dark' });
});

it('removes a month that storage no longer lists', async () => {
  const { actions, storage } = await launchStore({ entries });
  storage.getAllKeys = async () => [...storage.items.keys()].filter((key) => key !== OLD_MONTH_KEY);

  await actions.eraseAllData();

  expect([...storage.items.keys()]).toEqual([]);
});

it('overwrites nothing when it fails on a diary that did not load', async () => {
  const items = serializeDiary({ categories, entries });
  const storage = createFakeStorage(items);
  storage.failCalls({ method: 'getItem' });
  storage.failCalls({ method: 'multiRemove' });
  const { actions } = await launchStore({ storage });

  await expect(actions.eraseAllData()).rejects.toThrow();
  await actions.flushWrites();

  expect(Object.fromEntries(storage.items)).toEqual(items);
});

describe('erasing all data', () => {
  it('removes every key, backups included', async () => {
    const { actions, storage } = await launchStore({ entries: [createEntry({ date: '2024-01-10' })] });
    storage.items.set('gajo/backup/gajo/foods/2027-01-01T00:00:00.000Z', '{');

    await actions.eraseAllData();

    expect([...storage.items.keys()]).toEqual([]);
  });

  it('leaves no key when a write is in flight and another is pending', async () => {
    const { actions, storage } = await launchStore();
    storage.delayCalls({ method: 'setItem' }, 5);
    actions.addEntry({ categoryId: 'fruits' });
    actions.updateSettings({ theme: 'dark' });

    await actions.eraseAllData();
    await actions.flushWrites();

    expect([...storage.items.keys()]).toEqual([]);
  });

  it('keeps the settings key when it is interrupted', async () => {
    const { actions, storage } = await launchStore({ entries: [createEntry()] });
    storage.failCalls({ method: 'multiRemove', key: 'gajo/categories' });

    await expect(actions.eraseAllData()).rejects.toThrow();

    expect(storage.items.has('gajo/settings')).toBe(true);
  });
});
