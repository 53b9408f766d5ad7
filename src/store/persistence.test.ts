import { createFakeServices } from '../../test/fakes/fakeServices';
import { createEntry, SEEDS_FIELDS } from '../../test/fakes/records';
import { readStoredEntries } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';
import { createDiaryStore } from './createDiaryStore';

const VEGETABLES = { categoryId: 'vegetables' };

const listWrittenKeys = (storage) =>
  storage.calls.filter(({ method }) => method === 'setItem').map(({ key }) => key);

it('rejects a change before the diary has loaded', () => {
  const store = createDiaryStore(createFakeServices());

  expect(() => store.getState().updateSettings({ theme: 'dark' })).toThrow('launchStatus is loading');
});

it('writes only the month of a new entry', async () => {
  const { actions, storage } = await launchStore({ entries: [createEntry({ date: '2026-12-01' })] });

  actions.addEntry(VEGETABLES);
  await actions.flushWrites();

  expect(listWrittenKeys(storage)).toEqual(['gajo/entries/2027-01']);
});

it('writes a change that is made while its document is being written', async () => {
  const { actions, storage } = await launchStore();
  storage.interceptCalls(() => {
    storage.clearFaults();
    actions.addEntry(VEGETABLES);
  });

  actions.addEntry(VEGETABLES);
  await actions.flushWrites();

  expect(readStoredEntries(storage)).toHaveLength(2);
});

it('writes categories, foods, months and settings in that order', async () => {
  const { actions, storage } = await launchStore();

  actions.updateSettings({ theme: 'dark' });
  actions.addEntry(VEGETABLES);
  actions.createFood({ ...VEGETABLES, name: 'Calçot', servingNote: null });
  actions.createCategory(SEEDS_FIELDS);
  await actions.flushWrites();

  expect(listWrittenKeys(storage)).toEqual([
    'gajo/categories',
    'gajo/foods',
    'gajo/entries/2027-01',
    'gajo/settings',
  ]);
});

it('does not write an entry while its category fails to write', async () => {
  const { actions, storage } = await launchStore();
  storage.failCalls({ key: 'gajo/categories' });

  actions.addEntry({ categoryId: actions.createCategory(SEEDS_FIELDS) });
  await actions.flushWrites();

  expect(readStoredEntries(storage)).toEqual([]);
});

it('reports a failed write', async () => {
  const { actions, storage, getState } = await launchStore();
  storage.failCalls({ method: 'setItem' });

  actions.addEntry(VEGETABLES);
  await actions.flushWrites();

  expect(getState().hasWriteFailed).toBe(true);
});

it('retries a failed write with the next change', async () => {
  const { actions, storage } = await launchStore();
  storage.failCalls({ method: 'setItem' }, 1);
  actions.addEntry(VEGETABLES);
  await actions.flushWrites();

  actions.updateSettings({ theme: 'dark' });
  await actions.flushWrites();

  expect(readStoredEntries(storage)).toHaveLength(1);
});

it('removes the key of an emptied month', async () => {
  const entry = createEntry();
  const { actions, storage } = await launchStore({ entries: [entry] });

  actions.deleteEntry(entry);
  await actions.flushWrites();

  expect(storage.items.has('gajo/entries/2027-01')).toBe(false);
});
