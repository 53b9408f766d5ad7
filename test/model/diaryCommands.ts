import { presets } from '../../src/content/presets';
import { createDefaultCategories, removeById, updateById } from './diaryModel';
import { getPastDate, selectCategoryId, selectFoodId, selectItem, selectVisibleEntry } from './selectors';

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

export function completeOnboarding({ state, model }) {
  const { settings, categories } = model.contents;
  state.completeOnboarding();
  model.applyChanges({
    settings: { ...settings, onboardingDone: true },
    categories: categories.length > 0 ? categories : createDefaultCategories(),
  });
}
