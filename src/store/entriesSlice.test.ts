import { createEntry, CURRENT_DATE } from '../../test/fakes/records';
import { readStoredEntries } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';
import { listAllEntries } from '../domain/entries';

const VEGETABLES = { categoryId: 'vegetables' };
const listEntries = (getState) => listAllEntries(getState().entriesByMonth);

it('adds one serving without a food to the current date', async () => {
  const { actions, getState } = await launchStore();

  actions.addEntry(VEGETABLES);

  expect(listEntries(getState)).toMatchObject([
    { date: CURRENT_DATE, servings: 1, foodId: null, meal: null },
  ]);
});

it('reads the clock at the moment of logging', async () => {
  const { actions, getState, clock } = await launchStore();
  clock.setTime('2027-01-15T00:00:01Z');

  actions.addEntry(VEGETABLES);

  expect(listEntries(getState)[0].date).toBe('2027-01-15');
});

it('adds to the selected past day', async () => {
  const { actions, getState } = await launchStore();
  actions.selectDate('2027-01-12');

  actions.addEntry(VEGETABLES);

  expect(listEntries(getState)[0].date).toBe('2027-01-12');
});

it.each([
  ['a future date', VEGETABLES, '2027-01-15'],
  ['an impossible date', VEGETABLES, '2026-02-30'],
  ['an unknown category', { categoryId: 'missing' }, CURRENT_DATE],
  ['an unknown food', { ...VEGETABLES, foodId: 'missing' }, CURRENT_DATE],
  ['5.5 servings', { ...VEGETABLES, servings: 5.5 }, CURRENT_DATE],
  ['0.3 servings', { ...VEGETABLES, servings: 0.3 }, CURRENT_DATE],
])('rejects an entry with %s', async (_, newEntry, date) => {
  const { actions, getState } = await launchStore();

  expect(() => actions.addEntry(newEntry, date)).toThrow(RangeError);
  expect(listEntries(getState)).toEqual([]);
});

it('rejects an entry in a stored month that has not loaded', async () => {
  const { actions } = await launchStore({ entries: [createEntry({ date: '2024-05-01' })] });

  expect(() => actions.addEntry(VEGETABLES, '2024-05-02')).toThrow('month 2024-05 before it has loaded');
});

it('restores two deleted entries with their ids and order', async () => {
  const entries = [createEntry(), createEntry(), createEntry()];
  const { actions, storage } = await launchStore({ entries });
  actions.deleteEntry(entries[0]);
  actions.deleteEntry(entries[2]);

  actions.undoLastAction();
  actions.undoLastAction();
  await actions.flushWrites();

  expect(readStoredEntries(storage)).toEqual(entries);
});

it('ignores a second delete of one entry', async () => {
  const entry = createEntry();
  const { actions, getState } = await launchStore({ entries: [entry] });

  actions.deleteEntry(entry);
  actions.deleteEntry(entry);

  expect(getState().undoStack).toHaveLength(1);
});

it('reverts an update', async () => {
  const entries = [createEntry(), createEntry()];
  const { actions, getState } = await launchStore({ entries });
  actions.updateEntry(entries[0], { servings: 2, meal: 'lunch' });

  actions.undoLastAction();

  expect(listEntries(getState)).toEqual(entries);
});

it('removes the entry on Undo when a food was assigned right after the add', async () => {
  const { actions, getState } = await launchStore();
  actions.addEntry(VEGETABLES);
  actions.assignFoodToEntry(listEntries(getState)[0], 'broccoli');

  actions.undoLastAction();

  expect(listEntries(getState)).toEqual([]);
});

it('copies entries with new ids', async () => {
  const source = createEntry({ date: '2027-01-13', foodId: 'carrot', meal: 'lunch', servings: 2 });
  const { actions, getState } = await launchStore({ entries: [source] });

  actions.copyEntriesToDate([source], CURRENT_DATE);

  expect(listEntries(getState)[1]).toEqual({
    ...source,
    id: expect.not.stringMatching(source.id),
    date: CURRENT_DATE,
    createdAt: '2027-01-14T17:30:00.000Z',
  });
});

it('reverts a copied batch with one Undo', async () => {
  const entries = [createEntry({ date: '2027-01-13' }), createEntry({ date: '2027-01-13' })];
  const { actions, getState } = await launchStore({ entries });
  actions.copyEntriesToDate(entries, CURRENT_DATE);

  actions.undoLastAction();

  expect(listEntries(getState)).toEqual(entries);
});
