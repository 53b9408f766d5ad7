import { createDailyEntries, createExampleWeekEntries } from '../../test/fakes/exampleWeek';
import { createBuiltInCategories, createDiary, createEntry } from '../../test/fakes/records';
import {
  findShortestRangeWithEntries,
  getScoreSeries,
  getServingsSeries,
  getVarietySeries,
} from './chartData';

function getValuesById(categoryValues) {
  return Object.fromEntries(categoryValues.map(({ category, value }) => [category.id, value]));
}

describe('getServingsSeries', () => {
  it.each([
    [1, 1],
    [4, 3],
    [12, 5],
  ])('sums whole calendar weeks for a weekCount of %i', (weekCount, expectedServings) => {
    const dates = ['2027-01-11', '2027-01-10', '2026-12-21', '2026-12-20', '2026-10-26', '2026-10-25'];
    const diary = createDiary({ entries: dates.map((date) => createEntry({ date })) });

    expect(getValuesById(getServingsSeries(diary, weekCount)).vegetables).toBe(expectedServings);
  });

  it('leaves out entries after the current date', () => {
    const diary = createDiary({ entries: [createEntry({ date: '2027-01-15' })] });

    expect(getValuesById(getServingsSeries(diary, 1)).vegetables).toBe(0);
  });

  it('includes a hidden category only when it has servings', () => {
    const categories = createBuiltInCategories({ dairy: { active: false } });
    const diary = createDiary({ categories, entries: [createEntry({ categoryId: 'dairy' })] });

    const valuesById = getValuesById(getServingsSeries(diary, 1));

    expect(valuesById.dairy).toBe(1);
    expect(valuesById).not.toHaveProperty('water');
  });

  it('gives each category its percentage of all servings', () => {
    const entries = [createEntry({ servings: 2 }), createEntry({ categoryId: 'fruits' })];

    const percentages = getServingsSeries(createDiary({ entries }), 1).map((bar) => bar.percentage);

    expect(percentages).toEqual([67, 33, 0, 0, 0, 0, 0, 0]);
  });
});

describe('getVarietySeries', () => {
  it('has one bar for each day of the current week', () => {
    const diary = createDiary({ entries: [createEntry({ foodId: 'broccoli' })] });

    expect(getVarietySeries(diary, 1).bars.map((bar) => bar.foodCount)).toEqual([0, 0, 0, 1, 0, 0, 0]);
  });

  it('counts a food once in each week and once in the total', () => {
    const entries = ['2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11', '2027-01-12'].map((date) =>
      createEntry({ date, categoryId: 'fruits', foodId: 'apple' }),
    );

    const series = getVarietySeries(createDiary({ entries }), 4);

    expect(series.bars.map((bar) => bar.foodCount)).toEqual([1, 1, 1, 1]);
    expect(series.foodCount).toBe(1);
  });

  it('counts foods by category, without the entries that have no food', () => {
    const entries = [
      createEntry({ foodId: 'broccoli' }),
      createEntry({ foodId: 'carrot' }),
      createEntry({ categoryId: 'fruits', foodId: 'apple' }),
      createEntry({ categoryId: 'dairy' }),
    ];

    const { categoryCounts } = getVarietySeries(createDiary({ entries }), 1);

    expect(getValuesById(categoryCounts)).toEqual({ vegetables: 2, fruits: 1 });
  });
});

describe('getScoreSeries', () => {
  it('spans four weeks for the one-week range, with 50% for the worked example', () => {
    const points = getScoreSeries(createDiary({ entries: createExampleWeekEntries() }), 1);

    expect(points.map((point) => point.metPercentage)).toEqual([null, null, null, 50]);
  });

  it('gives 0% to a week that has entries and meets no target', () => {
    const diary = createDiary({ entries: createDailyEntries('fruits', [1], '2027-01-04') });

    expect(getScoreSeries(diary, 4).map((point) => point.metPercentage)).toEqual([null, null, 0, null]);
  });
});

it.each([
  ['2027-01-11', 1],
  ['2027-01-10', 4],
  ['2026-12-20', 12],
  ['2026-10-25', undefined],
])('finds the shortest range that contains an entry on %s', (date, expectedWeekCount) => {
  expect(findShortestRangeWithEntries(createDiary({ entries: [createEntry({ date })] }))).toBe(
    expectedWeekCount,
  );
});
