import * as fc from 'fast-check';

import { getServingsSeries, getVarietySeries } from '../../src/domain/chartData';
import { getCategoryProgress, getDayProgress } from '../../src/domain/dayProgress';
import { listAllEntries } from '../../src/domain/entries';
import { sumBy } from '../../src/domain/numbers';
import { getWeekVariety } from '../../src/domain/variety';
import { getWeekProgress } from '../../src/domain/weekProgress';
import { groupEntriesByMonth } from '../fakes/records';
import { diaryAndDateArbitrary } from './arbitraries';
import { getChartFigures, getFigures, listNonFiniteNumbers, listNumbers } from './figures';
import { getRunParameters } from './runParameters';

function assertForEveryDiary(assertProperty) {
  fc.assert(
    fc.property(diaryAndDateArbitrary, ({ diary, date }) => assertProperty(diary, date)),
    getRunParameters(100),
  );
}

function listElapsedEntries({ entriesByMonth, currentDate }, { startDate, endDate }) {
  return listAllEntries(entriesByMonth).filter(
    ({ date }) => date >= startDate && date <= endDate && date <= currentDate,
  );
}

it('gives only finite figures', () => {
  assertForEveryDiary((diary, date) => {
    expect(listNonFiniteNumbers(getFigures(diary, date))).toEqual([]);
  });
});

it('keeps every ratio from 0 to 1', () => {
  assertForEveryDiary((diary, date) => {
    const ratios = listNumbers(getFigures(diary, date)).filter(({ name }) => name.endsWith('Ratio'));

    expect(ratios.filter(({ value }) => value < 0 || value > 1)).toEqual([]);
  });
});

it('shows in each week cell the servings and target of that day', () => {
  assertForEveryDiary((diary, date) => {
    for (const { category, days, period } of getWeekProgress(diary, date).rows) {
      const { servings, target, isScored } = days.find((day) => day.date === date);

      expect(getCategoryProgress(diary, category.id, date)).toMatchObject({
        dayServings: servings,
        target,
        isScored,
        period,
      });
    }
  });
});

it('shows a scored weekly category alike on the day and in the week', () => {
  assertForEveryDiary((diary, date) => {
    const weekRows = getWeekProgress(diary, date).rows;
    for (const dayRow of getDayProgress(diary, date).scoredRows.filter(({ period }) => period === 'weekly')) {
      const weekRow = weekRows.find(({ category }) => category === dayRow.category);

      expect(dayRow).toMatchObject({
        servings: weekRow.loggedServings,
        target: weekRow.targetServings,
        isMet: weekRow.progressStatus === 'met',
        isBelowExpected: weekRow.progressStatus === 'belowExpected',
      });
    }
  });
});

it('sums the scored days of a daily category into its week row', () => {
  assertForEveryDiary((diary, date) => {
    const { rows } = getWeekProgress(diary, date);
    const dayRows = getDayProgress(diary, date).weekCompletion.flatMap(
      (day) => getDayProgress(diary, day.date).scoredRows,
    );
    for (const weekRow of rows.filter(({ period }) => period === 'daily')) {
      const categoryRows = dayRows.filter(({ category }) => category === weekRow.category);

      expect([weekRow.loggedServings, weekRow.targetServings]).toEqual([
        sumBy(categoryRows, (row) => row.servings),
        sumBy(categoryRows, (row) => row.target),
      ]);
    }
  });
});

it('shows every serving of a day in its rows', () => {
  assertForEveryDiary((diary, date) => {
    const entries = listElapsedEntries(diary, { startDate: date, endDate: date });

    expect(sumBy(getDayProgress(diary, date).rows, (row) => row.dayServings)).toBe(
      sumBy(entries, (entry) => entry.servings),
    );
  });
});

it('shows every serving of a week in its rows', () => {
  assertForEveryDiary((diary, date) => {
    const { rows, range } = getWeekProgress(diary, date);

    expect(sumBy(rows, (row) => row.totalServings)).toBe(
      sumBy(listElapsedEntries(diary, range), (entry) => entry.servings),
    );
  });
});

it('counts each food of a week once', () => {
  assertForEveryDiary((diary, date) => {
    const foodIds = listElapsedEntries(diary, getWeekProgress(diary, date).range).flatMap(
      ({ foodId }) => foodId ?? [],
    );

    expect(getWeekVariety(diary, date).categoryIdsByFoodId.size).toBe(new Set(foodIds).size);
  });
});

it('names a furthest category exactly when the score counts one below its expected servings', () => {
  assertForEveryDiary((diary, date) => {
    const { score, furthestBelowExpected } = getWeekProgress(diary, date);
    const belowExpectedCount = score ? score.totalCount - score.metCount - score.meetsExpectedCount : 0;

    expect(furthestBelowExpected !== null).toBe(belowExpectedCount > 0);
  });
});

it('leaves future entries out of every figure', () => {
  assertForEveryDiary((diary, date) => {
    const elapsedEntries = listAllEntries(diary.entriesByMonth).filter(
      (entry) => entry.date <= diary.currentDate,
    );

    expect(getFigures(diary, date)).toEqual(
      getFigures({ ...diary, entriesByMonth: groupEntriesByMonth(elapsedEntries) }, date),
    );
  });
});

describe('the charts', () => {
  it('give only finite figures', () => {
    assertForEveryDiary((diary) => {
      expect(listNonFiniteNumbers(getChartFigures(diary))).toEqual([]);
    });
  });

  it('show the servings of the current week that Week shows', () => {
    assertForEveryDiary((diary) => {
      const { rows } = getWeekProgress(diary, diary.currentDate);

      expect(getServingsSeries(diary, 1).filter(({ value }) => value > 0)).toMatchObject(
        rows
          .filter((row) => row.totalServings > 0)
          .map(({ category, totalServings }) => ({ category, value: totalServings })),
      );
    });
  });

  it('show the distinct foods of the current week that Week shows', () => {
    assertForEveryDiary((diary) => {
      expect(getVarietySeries(diary, 1).foodCount).toBe(
        getWeekVariety(diary, diary.currentDate).categoryIdsByFoodId.size,
      );
    });
  });
});
