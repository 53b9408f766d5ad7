import * as fc from 'fast-check';

import { presets } from '../../src/content/presets';
import { applyBuiltInTargets, applyCategoryChanges } from '../../src/domain/categories';
import { addCalendarDays } from '../../src/domain/dates';
import { PERIODS } from '../../src/domain/types';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createDiary,
  createEntry,
  CURRENT_DATE,
} from '../fakes/records';

const createHalfStepArbitrary = (min, max) =>
  fc.integer({ min: min * 2, max: max * 2 }).map((halfCount) => halfCount / 2);

export const servingsArbitrary = createHalfStepArbitrary(0.5, 5);

export const foodIdArbitrary = fc.constantFrom(null, 'apple', 'carrot', 'egg');

const settingShape = {
  period: fc.constantFrom(...PERIODS),
  target: fc.oneof(fc.constantFrom(0, 0.5), createHalfStepArbitrary(1, 6), createHalfStepArbitrary(0, 50)),
  active: fc.boolean(),
};

/** Selects a daily built-in, a weekly one, the hidden one, or the category that was created last. */
export const categoryIndexArbitrary = fc.constantFrom(0, 4, 8, -1);

export const categoryChangesArbitrary = fc.record(
  { ...settingShape, archived: fc.boolean() },
  { requiredKeys: [] },
);

export const presetArbitrary = fc.constantFrom(...presets);

export const targetChangeArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ categoryIndex: categoryIndexArbitrary, changes: categoryChangesArbitrary }),
  },
  { weight: 1, arbitrary: fc.record({ preset: presetArbitrary }) },
  { weight: 1, arbitrary: fc.record({ newCategory: fc.record(settingShape) }) },
);

export function applyTargetChange(categories, { preset, newCategory, categoryIndex, changes }, currentDate) {
  if (preset) {
    return applyBuiltInTargets(categories, preset.targets, currentDate);
  }
  if (newCategory) {
    return appendCustomCategory(
      categories,
      { id: `custom-${categories.length}`, ...newCategory },
      currentDate,
    );
  }
  return categories.with(
    categoryIndex,
    applyCategoryChanges(categories.at(categoryIndex), changes, currentDate),
  );
}

/** A visit to the app. A negative `dayOffset` is westward travel or a clock that was set back. */
const visitArbitrary = fc.record({
  dayOffset: fc.oneof(fc.integer({ min: -1, max: 4 }), fc.integer({ min: -9, max: 9 })),
  targetChanges: fc.array(targetChangeArbitrary, { maxLength: 2 }),
  newEntries: fc.array(
    fc.record({
      categoryIndex: categoryIndexArbitrary,
      daysAgo: fc.oneof(fc.constant(0), fc.nat(10)),
      servings: servingsArbitrary,
      foodId: foodIdArbitrary,
    }),
    { maxLength: 5 },
  ),
});

function replayVisits([installOffset, visits, finalOffset]) {
  let currentDate = addCalendarDays(CURRENT_DATE, installOffset);
  let categories = createBuiltInCategories({}, currentDate);
  const entries = [];
  for (const { dayOffset, targetChanges, newEntries } of visits) {
    currentDate = addCalendarDays(currentDate, dayOffset);
    for (const change of targetChanges) {
      categories = applyTargetChange(categories, change, currentDate);
    }
    for (const { categoryIndex, daysAgo, ...fields } of newEntries) {
      const date = addCalendarDays(currentDate, -daysAgo);
      entries.push(createEntry({ ...fields, date, categoryId: categories.at(categoryIndex).id }));
    }
  }
  return createDiary({ categories, entries, currentDate: addCalendarDays(currentDate, finalOffset) });
}

/** A diary that was installed around a new year and used for up to twelve visits. */
export const diaryArbitrary = fc
  .tuple(
    fc.integer({ min: -27, max: -14 }),
    fc.array(visitArbitrary, { maxLength: 12, size: 'max' }),
    fc.integer({ min: -2, max: 3 }),
  )
  .map(replayVisits);

/** A diary and a date that the user can open in it. */
export const diaryAndDateArbitrary = fc
  .tuple(diaryArbitrary, fc.oneof(fc.nat(3), fc.nat(21)))
  .map(([diary, daysAgo]) => ({ diary, date: addCalendarDays(diary.currentDate, -daysAgo) }));
