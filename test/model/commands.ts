import { isDeepStrictEqual } from 'node:util';

import { presets } from '../../src/content/presets';
import { EMPTY_CONTENTS, getMonth, getMonthKey } from './contents';
import {
  createDefaultCategories,
  findBuiltInFood,
  isBuiltInCategory,
  removeById,
  updateById,
} from './diaryModel';

const DAY_MS = 86_400_000;

const selectItem = (items, index) => items[index % items.length];

/** Selects among the custom categories and one built-in, so that commands often meet on one category. */
function selectCategoryId({ model }, index) {
  const categories = model.contents.categories.filter(
    (category) => category.id === 'fruits' || !isBuiltInCategory(category),
  );
  return selectItem(categories, index).id;
}

const selectFoodId = ({ model }, index) =>
  index === null ? null : selectItem(model.contents.foods, index).id;

function selectVisibleEntry(simulation, index) {
  const currentDate = simulation.clock.getCurrentDate();
  return selectItem(
    simulation.listLoadedEntries().filter(({ date }) => date <= currentDate),
    index,
  );
}

const getPastDate = ({ clock }, dayCount) =>
  new Date(clock.getCurrentTime() - dayCount * DAY_MS).toISOString().slice(0, 10);

/** Commands of a user who has finished onboarding. Each acts on the store and on the model. */
export const diaryCommands = {
  addEntry(simulation, { index, foodIndex, daysAgo, servings, meal }) {
    const { state, model, createdIds } = simulation;
    const date = getPastDate(simulation, daysAgo);
    const fields = {
      categoryId: selectCategoryId(simulation, index),
      foodId: selectFoodId(simulation, foodIndex),
      servings,
      meal,
    };
    if (!simulation.isMonthLoaded(date)) {
      expect(() => state.addEntry(fields, date)).toThrow('before it has loaded');
      return;
    }
    state.addEntry(fields, date);
    const id = createdIds.at(-1);
    model.applyUndoableChange('entries', [...model.contents.entries, { id, date, ...fields }], id);
  },

  updateEntry(simulation, { index, servings, meal }) {
    const { state, model } = simulation;
    const entry = selectVisibleEntry(simulation, index);
    if (entry) {
      state.updateEntry(entry, { servings, meal });
      model.applyUndoableChange('entries', updateById(model.contents.entries, entry.id, { servings, meal }));
    }
  },

  assignFood(simulation, { index, foodIndex }) {
    const { state, model } = simulation;
    const entry = selectVisibleEntry(simulation, index);
    if (!entry) {
      return;
    }
    const foodId = selectFoodId(simulation, foodIndex);
    state.assignFoodToEntry(entry, foodId);
    const entries = updateById(model.contents.entries, entry.id, { foodId });
    if (model.undoStack.at(-1)?.addedEntryId === entry.id) {
      model.applyChanges({ entries });
    } else {
      model.applyUndoableChange('entries', entries);
    }
  },

  deleteEntry(simulation, { index }) {
    const { state, model } = simulation;
    const entry = selectVisibleEntry(simulation, index);
    if (entry) {
      state.deleteEntry(entry);
      model.applyUndoableChange('entries', removeById(model.contents.entries, entry.id));
    }
  },

  copyEntries(simulation, { index, daysAgo }) {
    const { state, model, createdIds } = simulation;
    const sourceDate = selectVisibleEntry(simulation, index)?.date;
    const date = getPastDate(simulation, daysAgo);
    if (sourceDate && simulation.isMonthLoaded(date)) {
      const sources = model.contents.entries.filter((entry) => entry.date === sourceDate).slice(0, 3);
      state.copyEntriesToDate(sources, date);
      const copies = createdIds
        .slice(-sources.length)
        .map((id, offset) => ({ ...sources[offset], id, date }));
      model.applyUndoableChange('entries', [...model.contents.entries, ...copies]);
    }
  },

  undoLastAction({ state, model }) {
    state.undoLastAction();
    model.undoLastChange();
  },

  createCategory({ state, model }, { setting }) {
    const id = state.createCategory({
      customName: 'Herbs',
      color: '#468C40',
      icon: 'leaf',
      defaultPortion: null,
      ...setting,
    });
    model.applyFinalChanges({
      categories: [...model.contents.categories, { id, archived: false, ...setting }],
    });
  },

  updateCategory(simulation, { index, setting, archived }) {
    const { state, model } = simulation;
    const id = selectCategoryId(simulation, index);
    state.updateCategory(id, { ...setting, archived });
    model.applyUndoableChange(
      'categories',
      updateById(model.contents.categories, id, { ...setting, archived }),
    );
  },

  applyPreset({ state, model }, { index }) {
    const preset = selectItem(presets, index);
    state.applyPreset(preset);
    model.applyUndoableChange(
      'categories',
      model.contents.categories.map((category) => ({ ...category, ...preset.targets[category.id] })),
    );
  },

  createFood(simulation, { index }) {
    const { state, model } = simulation;
    const categoryId = selectCategoryId(simulation, index);
    const { id } = state.createFood({ categoryId, name: 'Hemp', servingNote: null });
    model.applyChanges({ foods: [...model.contents.foods, { id, categoryId, archived: false }] });
  },

  updateFood(simulation, { index, foodIndex, archived }) {
    const { state, model } = simulation;
    const id = selectFoodId(simulation, foodIndex ?? 0);
    const changes = { categoryId: selectCategoryId(simulation, index), archived };
    state.updateFood(id, changes);
    model.applyChanges({ foods: updateById(model.contents.foods, id, changes) });
  },

  toggleTheme({ state, model }) {
    const theme = model.contents.settings.theme === 'dark' ? 'light' : 'dark';
    state.updateSettings({ theme });
    model.applyChanges({ settings: { ...model.contents.settings, theme } });
  },
};

/** Commands that span several storage calls. One runs at a time, while the other commands continue. */
export const taskCommands = {
  deleteCategory(simulation, { index }) {
    const { state, model } = simulation;
    const id = selectItem(
      model.contents.categories.filter((category) => !isBuiltInCategory(category)),
      index,
    )?.id;
    if (!id) {
      return;
    }
    const isDeleted = () => !model.contents.categories.some((category) => category.id === id);
    simulation.startTask(state.deleteCategory(id), {
      // The store chooses when to take a step, and the model decides what a step may change.
      onProgress() {
        if (!isDeepStrictEqual(simulation.getActualMemory(), simulation.getExpectedMemory())) {
          model.applyDeletionStep(id);
        }
      },
      onSuccess: () => expect(isDeleted()).toBe(true),
      onFailure: () => expect(isDeleted()).toBe(false),
    });
  },

  removeFood(simulation, { index }) {
    const { state, model } = simulation;
    const id = selectFoodId(simulation, index);
    simulation.startTask(state.removeFood(id), {
      onSuccess(result, hasCallFailed) {
        const { foods, entries } = model.contents;
        const isRequired = findBuiltInFood(id) || entries.some(({ foodId }) => foodId === id);
        if (isRequired || (hasCallFailed && result === 'archived')) {
          model.applyChanges({ foods: updateById(foods, id, { archived: true }) });
        } else {
          model.applyFinalChanges({ foods: removeById(foods, id) });
        }
      },
    });
  },

  eraseAllData(simulation) {
    const { state, model, gate } = simulation;
    // Any document may disappear from here on, but a month that is in memory must come back on failure.
    const discardRemovedMonths = (months) =>
      model.discardMonths(months.filter((month) => !gate.storage.items.has(getMonthKey(month))));
    let unloadedMonths = [];
    simulation.startTask(state.eraseAllData(), {
      onProgress() {
        model.permitContents(EMPTY_CONTENTS);
        discardRemovedMonths(unloadedMonths);
        unloadedMonths = model.contents.entries
          .filter(({ date }) => !simulation.isMonthLoaded(date))
          .map(({ date }) => getMonth(date));
      },
      onSuccess() {
        model.erase();
        expect([...gate.storage.items.keys()]).toEqual([]);
      },
    });
  },
};

/** Commands of the device, and those that change no stored data. */
export const environmentCommands = {
  completeCalls: (simulation, { callCount }) => simulation.settleCalls(callCount, 'success'),

  async failCall(simulation, { callCount, failure }) {
    await simulation.settleCalls(callCount - 1, 'success');
    await simulation.settleCalls(1, failure);
  },

  retryWrites({ state }) {
    void state.flushWrites();
  },

  loadMonth(simulation, { daysAgo }) {
    const date = getPastDate(simulation, daysAgo);
    void simulation.state.loadMonths({ startDate: date, endDate: date });
  },

  changeDate({ state, clock }, { dayOffset }) {
    clock.setTime(new Date(clock.getCurrentTime().getTime() + dayOffset * DAY_MS).toISOString());
    state.refreshDateOnResume();
  },

  relaunch: (simulation, { index }) =>
    simulation.launch(Object.fromEntries(simulation.gate.storage.items), index),
};

export function completeOnboarding({ state, model }) {
  const { settings, categories } = model.contents;
  state.completeOnboarding();
  model.applyChanges({
    settings: { ...settings, onboardingDone: true },
    categories: categories.length > 0 ? categories : createDefaultCategories(),
  });
}
