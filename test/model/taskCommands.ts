import { isDeepStrictEqual } from 'node:util';

import { EMPTY_CONTENTS, getMonth, getMonthKey } from './contents';
import { findBuiltInFood, isBuiltInCategory, removeById, updateById } from './diaryModel';
import { selectFoodId, selectItem } from './selectors';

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
        model.eraseContents();
        expect([
          ...gate.storage.items.keys(),
          ...gate.pendingCalls.filter(({ method }) => method === 'setItem'),
        ]).toEqual([]);
      },
    });
  },
};
