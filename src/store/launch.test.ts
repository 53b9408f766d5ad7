import { createFakeStorage } from '../../test/fakes/fakeStorage';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createEntry,
  CURRENT_DATE,
} from '../../test/fakes/records';
import { readStoredEntries, serializeDiary } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';
import { getWeekRange } from '../domain/dates';
import { listAllEntries } from '../domain/entries';

const MONTH_KEY = 'gajo/entries/2027-01';
const entries = [createEntry({ date: '2024-05-01' }), createEntry({ date: '2026-10-01' }), createEntry()];
const categories = appendCustomCategory(createBuiltInCategories());
const items = serializeDiary({ entries, categories });

async function launchWithItems(changedItems) {
  const launched = await launchStore({ storage: createFakeStorage({ ...items, ...changedItems }) });
  await launched.actions.flushWrites();
  return launched;
}

const listBackups = (storage) => [...storage.items].filter(([key]) => key.startsWith('gajo/backup/'));

it('writes nothing on a fresh install', async () => {
  const { storage, actions } = await launchStore({ storage: createFakeStorage() });

  await actions.flushWrites();

  expect(storage.items.size).toBe(0);
});

it('starts the built-in targets on the day onboarding ends', async () => {
  const { actions, getState, clock } = await launchStore({ storage: createFakeStorage() });
  clock.setTime('2027-01-16T10:00:00Z');

  actions.completeOnboarding();

  expect(getState().categories[0].targetHistory).toEqual([
    { startDate: '2027-01-16', period: 'daily', target: 3 },
  ]);
});

it('loads only the months of the last 12 weeks', async () => {
  const { getState } = await launchWithItems({});

  expect(Object.keys(getState().entriesByMonth)).toEqual(['2026-10', '2027-01']);
});

it('loads an older month on request', async () => {
  const { actions, getState } = await launchWithItems({});

  await actions.loadMonths(getWeekRange('2024-05-01'));

  expect(listAllEntries(getState().entriesByMonth)).toContainEqual(entries[0]);
});

describe('a truncated month', () => {
  const truncatedText = items[MONTH_KEY].slice(0, items[MONTH_KEY].length / 2);

  it('is copied to a backup key', async () => {
    const { storage } = await launchWithItems({ [MONTH_KEY]: truncatedText });

    expect(listBackups(storage)).toEqual([
      [`gajo/backup/${MONTH_KEY}/2027-01-14T17:30:00.000Z`, truncatedText],
    ]);
  });

  it('leaves the other months and the categories intact', async () => {
    const { storage, getState } = await launchWithItems({ [MONTH_KEY]: truncatedText });

    expect(readStoredEntries(storage)).toEqual(entries.slice(0, 2));
    expect(getState().categories).toEqual(categories);
  });

  it('is not recovered again at the next launch', async () => {
    const { storage } = await launchWithItems({ [MONTH_KEY]: truncatedText });

    const { getState } = await launchStore({ storage });

    expect(getState().recoveredKeys).toEqual([]);
  });

  it('is not overwritten when the backup fails', async () => {
    const storage = createFakeStorage({ ...items, [MONTH_KEY]: truncatedText });
    storage.failCalls({ method: 'setItem' }, 1);

    const { actions } = await launchStore({ storage });
    await actions.flushWrites();

    expect(storage.items.get(MONTH_KEY)).toBe(truncatedText);
  });
});

it('keeps the valid entries of a month with an invalid one', async () => {
  const data = { [CURRENT_DATE]: [{ ...createEntry(), servings: 'two' }, entries[2]] };

  const { storage } = await launchWithItems({ [MONTH_KEY]: JSON.stringify({ version: 1, data }) });

  expect(readStoredEntries(storage)).toEqual(entries);
});

it('restores the built-ins when the categories are unparsable', async () => {
  const { getState } = await launchWithItems({ 'gajo/categories': '{' });

  expect(getState().categories).toHaveLength(9);
});

it('keeps the categories when unparsable settings repeat onboarding', async () => {
  const { actions, getState } = await launchWithItems({ 'gajo/settings': '{' });

  actions.completeOnboarding();

  expect(getState().categories).toEqual(categories);
});

it('keeps a stored entry whose category is missing', async () => {
  const orphanEntry = createEntry({ categoryId: 'missing' });
  const { actions, storage } = await launchStore({ entries: [orphanEntry] });

  actions.addEntry({ categoryId: 'fruits' });
  await actions.flushWrites();

  expect(readStoredEntries(storage)).toContainEqual(orphanEntry);
});

it('overwrites nothing when a document has a newer version', async () => {
  const newerItems = { 'gajo/categories': JSON.stringify({ version: 2, data: [] }) };

  const { storage, getState } = await launchWithItems(newerItems);

  expect(getState().launchStatus).toBe('newerVersion');
  expect(Object.fromEntries(storage.items)).toEqual({ ...items, ...newerItems });
});

it('does not treat a listed key that reads as null as missing', async () => {
  const storage = { ...createFakeStorage(items), getItem: async () => null };

  const { getState } = await launchStore({ storage });

  expect(getState().launchStatus).toBe('unreadable');
});

it('loads on retry after a failed read', async () => {
  const storage = createFakeStorage(items);
  storage.failCalls({ key: 'gajo/foods' }, 1);
  const { actions, getState } = await launchStore({ storage });

  await actions.loadDiary();

  expect(getState().launchStatus).toBe('ready');
});

it('does not treat a key as missing when storage stops listing it after a failed read', async () => {
  const storage = createFakeStorage(items);
  storage.failCalls({ key: 'gajo/categories' }, 1);
  const { actions, getState } = await launchStore({ storage });
  storage.items.delete('gajo/categories');

  await actions.loadDiary();

  expect(getState().launchStatus).toBe('unreadable');
});

it('reports a category list that lacks a built-in as recovered', async () => {
  const { getState } = await launchStore({ categories: categories.slice(1) });

  expect(getState().recoveredKeys).toEqual(['gajo/categories']);
});

it('restores a built-in whose id is damaged without duplicating it', async () => {
  const { getState } = await launchStore({
    categories: categories.with(1, { ...categories[1], id: 'fru1ts' }),
  });

  expect(getState().categories.filter(({ nameKey }) => nameKey === 'fruits')).toMatchObject([
    { id: 'fruits' },
  ]);
});

it('backs up a food override with a damaged field name', async () => {
  const { storage } = await launchStore({ builtInOverrides: { carrot: { nbme: 'Baby carrots' } } });

  expect(listBackups(storage)).toHaveLength(1);
});
