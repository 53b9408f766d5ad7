import * as fc from 'fast-check';

import { applyCategoryChanges } from '../../src/domain/categories';
import { listCategoryWeeks } from '../../src/domain/categoryWeek';
import { addCalendarDays, getWeekRange, listDates } from '../../src/domain/dates';
import { getFirstStartDate, getTargetOnDate } from '../../src/domain/targets';
import { getWeekProgress } from '../../src/domain/weekProgress';
import {
  applyTargetChange,
  categoryChangesArbitrary,
  categoryIndexArbitrary,
  diaryArbitrary,
  targetChangeArbitrary,
} from './arbitraries';
import { getRunParameters } from './runParameters';

const RUN_PARAMETERS = getRunParameters(200);

/** Returns the Sundays of the five weeks that ended last. */
function listCompletedWeekEnds({ currentDate }) {
  return [1, 2, 3, 4, 5].map((weekCount) =>
    addCalendarDays(getWeekRange(currentDate).endDate, -7 * weekCount),
  );
}

function applyToDiary(diary, change) {
  return { ...diary, categories: applyTargetChange(diary.categories, change, diary.currentDate) };
}

it('keeps the versions in ascending order of startDate', () => {
  fc.assert(
    fc.property(diaryArbitrary, ({ categories }) => {
      for (const { targetHistory } of categories) {
        const startDates = targetHistory.map(({ startDate }) => startDate);

        expect(startDates).toEqual([...new Set(startDates)].sort());
      }
    }),
    RUN_PARAMETERS,
  );
});

it('gives a category one period within each week', () => {
  fc.assert(
    fc.property(diaryArbitrary, ({ categories }) => {
      for (const category of categories) {
        for (const { startDate } of category.targetHistory) {
          const periods = listDates(getWeekRange(startDate)).map(
            (date) => getTargetOnDate(category, date).period,
          );

          expect(new Set(periods).size).toBe(1);
        }
      }
    }),
    RUN_PARAMETERS,
  );
});

it('puts a change into effect on the current date', () => {
  fc.assert(
    fc.property(diaryArbitrary, categoryIndexArbitrary, categoryChangesArbitrary, (diary, index, changes) => {
      const category = applyCategoryChanges(diary.categories.at(index), changes, diary.currentDate);
      const { period, target, active, archived } = category;

      expect(getTargetOnDate(category, diary.currentDate)).toMatchObject(
        active && !archived ? { period, target } : { target: 0 },
      );
    }),
    RUN_PARAMETERS,
  );
});

it('never rewrites a completed week that ended on or after the first startDate', () => {
  fc.assert(
    fc.property(diaryArbitrary, targetChangeArbitrary, (diary, change) => {
      const changedDiary = applyToDiary(diary, change);
      for (const weekEnd of listCompletedWeekEnds(diary)) {
        const serializeRows = (source) =>
          listCategoryWeeks(source, weekEnd)
            .filter(({ category }) => getFirstStartDate(category) <= weekEnd)
            .map((row) => JSON.stringify({ ...row, category: row.category.id }));

        expect(serializeRows(changedDiary)).toEqual(serializeRows(diary));
      }
    }),
    RUN_PARAMETERS,
  );
});

it('keeps the score of a completed week in which every category existed', () => {
  fc.assert(
    fc.property(diaryArbitrary, targetChangeArbitrary, (diary, change) => {
      const weekEnds = listCompletedWeekEnds(diary).filter((weekEnd) =>
        diary.categories.every((category) => getFirstStartDate(category) <= weekEnd),
      );
      const listScores = (source) => weekEnds.map((weekEnd) => getWeekProgress(source, weekEnd).score);

      expect(listScores(applyToDiary(diary, change))).toEqual(listScores(diary));
    }),
    RUN_PARAMETERS,
  );
});
