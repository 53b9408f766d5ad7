import * as fc from 'fast-check';

import { addCalendarDays } from '../../src/domain/dates';
import { listAllEntries } from '../../src/domain/entries';
import { createFakeClock } from '../fakes/fakeClock';
import { launchStore } from '../launchStore';
import {
  categoryChangesArbitrary,
  categoryIndexArbitrary,
  diaryArbitrary,
  foodIdArbitrary,
  presetArbitrary,
  servingsArbitrary,
} from './arbitraries';
import { getRunParameters } from './runParameters';

const ACTIONS = {
  addEntry: (state, { category, date, servings, foodId }) =>
    state.addEntry({ categoryId: category.id, servings, foodId }, date),
  updateEntry: (state, { entry, servings }) => entry && state.updateEntry(entry, { servings }),
  assignFoodToEntry: (state, { entry, foodId }) => entry && state.assignFoodToEntry(entry, foodId),
  deleteEntry: (state, { entry }) => entry && state.deleteEntry(entry),
  copyEntriesToDate: (state, { entries, date }) => state.copyEntriesToDate(entries.slice(0, 3), date),
  updateCategory: (state, { category, changes }) => state.updateCategory(category.id, changes),
  applyPreset: (state, { preset }) => state.applyPreset(preset),
};

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  categoryIndex: categoryIndexArbitrary,
  entryIndex: fc.nat(60),
  daysAgo: fc.nat(40),
  servings: servingsArbitrary,
  foodId: foodIdArbitrary,
  changes: categoryChangesArbitrary,
  preset: presetArbitrary,
});

function runAction(state, action) {
  const entries = listAllEntries(state.entriesByMonth).filter(({ date }) => date <= state.currentDate);
  ACTIONS[action.name](state, {
    ...action,
    entries,
    entry: entries[action.entryIndex % entries.length],
    category: state.categories.at(action.categoryIndex),
    date: addCalendarDays(state.currentDate, -action.daysAgo),
  });
}

/** Groups by date, since an emptied month stays in memory and the order of date keys has no meaning. */
function getContents({ categories, entriesByMonth }) {
  return { categories, entriesByDate: Object.assign({}, ...Object.values(entriesByMonth)) };
}

async function launchWithDiary({ categories, entriesByMonth, currentDate }) {
  const clock = createFakeClock(`${currentDate}T12:00:00Z`);
  const launched = await launchStore({ categories, entries: listAllEntries(entriesByMonth), clock });
  await launched.actions.loadMonths({ startDate: addCalendarDays(currentDate, -365), endDate: currentDate });
  return launched;
}

it('restores the state before each action when the actions are undone in reverse', async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, fc.array(actionArbitrary), async (diary, actions) => {
      const { getState } = await launchWithDiary(diary);
      const snapshots = [];
      for (const action of actions) {
        const previousState = getState();
        runAction(previousState, action);
        // Naming the food of the entry just added amends that action and adds no record.
        snapshots[previousState.undoStack.length] = getContents(previousState);
      }

      while (getState().undoStack.length > 0) {
        getState().undoLastAction();

        expect(getContents(getState())).toEqual(snapshots[getState().undoStack.length]);
      }
    }),
    getRunParameters(100),
  );
});

it('restores the stored diary when a saved action is undone', async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, actionArbitrary, async (diary, action) => {
      const { getState, storage } = await launchWithDiary(diary);
      const parseItems = () =>
        Object.fromEntries([...storage.items].map(([key, text]) => [key, JSON.parse(text)]));
      const previousItems = parseItems();
      runAction(getState(), action);
      await getState().flushWrites();

      getState().undoLastAction();
      await getState().flushWrites();

      expect(parseItems()).toEqual(previousItems);
    }),
    getRunParameters(100),
  );
});
