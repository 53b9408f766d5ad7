import { isBuiltInCategory } from './diaryModel';

export const DAY_MS = 86_400_000;

export const selectItem = (items, index) => items[index % items.length];

/** Selects among the custom categories and one built-in, so that commands often meet on one category. */
export function selectCategoryId({ model }, index) {
  const categories = model.contents.categories.filter(
    (category) => category.id === 'fruits' || !isBuiltInCategory(category),
  );
  return selectItem(categories, index).id;
}

export const selectFoodId = ({ model }, index) =>
  index === null ? null : selectItem(model.contents.foods, index).id;

export function selectVisibleEntry(simulation, index) {
  const currentDate = simulation.clock.getCurrentDate();
  return selectItem(
    simulation.listLoadedEntries().filter(({ date }) => date <= currentDate),
    index,
  );
}

export const getPastDate = ({ clock }, dayCount) =>
  new Date(clock.getCurrentTime() - dayCount * DAY_MS).toISOString().slice(0, 10);
