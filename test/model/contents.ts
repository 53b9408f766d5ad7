/**
 * The model's view of a diary: `{ settings, categories, foods, entries }` as flat lists. It imports no
 * code of the app, so a fault there cannot hide in the expected values.
 */

const MONTH_KEY_PREFIX = 'gajo/entries/';

/** The built-in foods that the simulated user logs and edits. */
export const BUILT_IN_FOODS = [
  { id: 'apple', categoryId: 'fruits', archived: false },
  { id: 'almonds', categoryId: 'nuts-seeds', archived: false },
];

export const getMonth = (date) => date.slice(0, 7);

export const getMonthKey = (month) => MONTH_KEY_PREFIX + month;

function selectFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
}

const toSettings = (settings) => selectFields(settings, ['onboardingDone', 'theme']);
const toCategory = (category) => selectFields(category, ['id', 'period', 'target', 'active', 'archived']);
const toFood = (food) => selectFields(food, ['id', 'categoryId', 'archived']);
const toEntry = (entry) => selectFields(entry, ['id', 'date', 'categoryId', 'foodId', 'servings', 'meal']);

/** Converts the store's state, or stored documents in the same shape. */
export function toContents({
  settings = { onboardingDone: false, theme: 'system' },
  categories = [],
  userFoods = { customFoods: [], builtInOverrides: {} },
  entriesByMonth = {},
}) {
  const builtInFoods = BUILT_IN_FOODS.map((food) => ({ ...food, ...userFoods.builtInOverrides[food.id] }));
  return {
    settings: toSettings(settings),
    categories: categories.map(toCategory),
    foods: [...builtInFoods, ...userFoods.customFoods].map(toFood),
    entries: Object.values(entriesByMonth).flatMap(Object.values).flat().map(toEntry),
  };
}

export const EMPTY_CONTENTS = toContents({});

export function readStoredContents({ items }) {
  const readData = (key) => (items.has(key) ? JSON.parse(items.get(key)).data : undefined);
  const monthKeys = [...items.keys()].filter((key) => key.startsWith(MONTH_KEY_PREFIX));
  return toContents({
    settings: readData('gajo/settings'),
    categories: readData('gajo/categories'),
    userFoods: readData('gajo/foods'),
    entriesByMonth: Object.fromEntries(monthKeys.map((key) => [key, readData(key)])),
  });
}

/** Splits `contents` as storage does, into one comparable text per document. An empty month has no key. */
export function toDocuments({ settings, categories, foods, entries }) {
  const documents = {
    settings: JSON.stringify(toSettings(settings)),
    categories: JSON.stringify(categories.map(toCategory)),
    foods: JSON.stringify(foods.map(toFood)),
  };
  for (const entry of entries.toSorted((first, second) => Date.parse(first.date) - Date.parse(second.date))) {
    const month = getMonth(entry.date);
    documents[month] = (documents[month] ?? '') + JSON.stringify(toEntry(entry));
  }
  return documents;
}

/** Describes each duplicate id, and each reference to a record that `contents` does not hold. */
export function listIntegrityErrors({ categories, foods, entries }) {
  const ids = [...categories, ...foods, ...entries].map(({ id }) => id);
  const references = [
    // The catalog supplies a built-in food in its own category even when nothing is stored.
    ...foods.filter(
      (food) =>
        !BUILT_IN_FOODS.some(({ id, categoryId }) => id === food.id && categoryId === food.categoryId),
    ),
    ...entries,
  ].flatMap(({ id, categoryId, foodId }) =>
    [categoryId, foodId].filter(Boolean).map((targetId) => ({ id, targetId })),
  );
  return [
    ...ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `${id} is duplicated`),
    ...references
      .filter(({ targetId }) => !ids.includes(targetId))
      .map(({ id, targetId }) => `${id} refers to missing ${targetId}`),
  ];
}
