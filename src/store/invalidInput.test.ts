import {
  appendCustomCategory,
  createBuiltInCategories,
  createCustomFood,
  createEntry,
  CURRENT_DATE,
} from '../../test/fakes/records';
import { launchStore } from '../../test/launchStore';
import { listAllEntries } from '../domain/entries';

describe('a change with an undefined field', () => {
  const entry = createEntry();
  const food = createCustomFood({ name: 'Calçot' });
  const categories = appendCustomCategory(createBuiltInCategories());

  it.each([
    ['an entry', (actions) => actions.updateEntry(entry, { meal: undefined })],
    ['a category', (actions) => actions.updateCategory('seeds', { icon: undefined })],
    ['a food', (actions) => actions.updateFood(food.id, { servingNote: undefined })],
    ['the settings', (actions) => actions.updateSettings({ theme: undefined })],
  ])('leaves %s valid in storage', async (_, applyChange) => {
    const { actions, storage } = await launchStore({ categories, entries: [entry], customFoods: [food] });

    applyChange(actions);
    await actions.flushWrites();

    expect((await launchStore({ storage })).getState().recoveredKeys).toEqual([]);
  });
});

describe('an entry whose food is missing', () => {
  const entry = createEntry({ date: '2027-01-13', foodId: 'missing' });

  it('can be edited', async () => {
    const { actions, getState } = await launchStore({ entries: [entry] });

    actions.updateEntry(entry, { servings: 2 });

    expect(listAllEntries(getState().entriesByMonth)).toEqual([{ ...entry, servings: 2 }]);
  });

  it('cannot be given another missing food', async () => {
    const { actions } = await launchStore({ entries: [entry] });

    expect(() => actions.updateEntry(entry, { foodId: 'other' })).toThrow(RangeError);
  });

  it('is copied without the food', async () => {
    const { actions, getState } = await launchStore({ entries: [entry] });

    actions.copyEntriesToDate([entry], CURRENT_DATE);

    expect(listAllEntries(getState().entriesByMonth)[1]).toMatchObject({ date: CURRENT_DATE, foodId: null });
  });
});

it.each([
  ['copying no entries', (actions) => actions.copyEntriesToDate([], CURRENT_DATE)],
  ['updating a missing category', (actions) => actions.updateCategory('missing', { target: 2 })],
])('offers no Undo after %s', async (_, runAction) => {
  const { actions, getState } = await launchStore();

  runAction(actions);

  expect(getState().undoStack).toEqual([]);
});

it('keeps the order when the destination of a move is missing', async () => {
  const { actions, getState } = await launchStore();

  actions.moveCategory('vegetables', 'missing');

  expect(getState().categories).toEqual(createBuiltInCategories());
});

it.each(['', '2026', '2026-02-30'])('rejects the selection of the malformed date "%s"', async (date) => {
  const { actions } = await launchStore();

  expect(() => actions.selectDate(date)).toThrow(RangeError);
});
