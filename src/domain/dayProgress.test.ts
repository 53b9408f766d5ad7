import { createDailyEntries, createExampleWeekEntries } from '../../test/fakes/exampleWeek';
import { createBuiltInCategories, createDiary, createEntry, CURRENT_DATE } from '../../test/fakes/records';
import { applyCategoryChanges } from './categories';
import { getCategoryProgress, getDayProgress } from './dayProgress';

const listIds = (rows) => rows.map((row) => row.category.id);

describe('the worked example', () => {
  const diary = createDiary({ entries: createExampleWeekEntries() });
  const progress = getDayProgress(diary, CURRENT_DATE);

  it.each([
    ['vegetables', 2, 3],
    ['fruits', 2, 2],
    ['proteins', 6.5, 10],
    ['carbohydrates', 3, 3],
    ['legumes', 0.5, 4],
    ['healthy-fats', 2, 2],
    ['nuts-seeds', 2, 3],
    ['dairy', 0.5, 2],
  ])('shows %s at %d / %d', (id, servings, target) => {
    expect(getCategoryProgress(diary, id, CURRENT_DATE)).toMatchObject({ servings, target });
  });

  it('has 3 of 8 on target', () => {
    expect([progress.metCount, progress.scoredRows.length]).toEqual([3, 8]);
  });

  it('lists the unmet daily categories', () => {
    expect(listIds(progress.unmetDailyRows)).toEqual(['vegetables', 'dairy']);
  });

  it('lists the weekly categories below their expected servings', () => {
    expect(listIds(progress.belowExpectedWeeklyRows)).toEqual(['legumes']);
  });

  it('averages the capped daily progress for each day of the week', () => {
    expect(progress.weekCompletion.map((day) => day.completionRatio.toFixed(2)).join(' ')).toBe(
      '1.00 0.80 1.00 0.78 0.00 0.00 0.00',
    );
  });
});

it('caps the fill ratio but not the count', () => {
  const diary = createDiary({ entries: [createEntry({ servings: 5 })] });

  expect(getCategoryProgress(diary, 'vegetables', CURRENT_DATE)).toMatchObject({ servings: 5, fillRatio: 1 });
});

it('counts the whole week for a weekly category on a past day', () => {
  const diary = createDiary({ entries: createDailyEntries('legumes', [1, 0, 2]) });

  expect(getCategoryProgress(diary, 'legumes', '2027-01-11')).toMatchObject({ servings: 3, dayServings: 1 });
});

it('averages the week cells when only weekly targets exist', () => {
  const categories = createBuiltInCategories({ legumes: { target: 14 } }).filter(
    ({ id }) => id === 'legumes',
  );
  const diary = createDiary({ categories, entries: createDailyEntries('legumes', [1]) });

  expect(getDayProgress(diary, CURRENT_DATE).weekCompletion[0].completionRatio).toBe(0.5);
});

it('scores no category on a day before onboarding without entries', () => {
  const diary = createDiary({ categories: createBuiltInCategories({}, CURRENT_DATE) });

  expect(getDayProgress(diary, '2027-01-13').scoredRows).toEqual([]);
});

it('lists a hidden category on a day when it had a goal', () => {
  const categories = createBuiltInCategories().map((category) =>
    applyCategoryChanges(category, { active: false }, CURRENT_DATE),
  );

  expect(listIds(getDayProgress(createDiary({ categories }), '2027-01-13').rows)).toContain('dairy');
});

it('lists a hidden category on a day with its entries', () => {
  const diary = createDiary({ entries: [createEntry({ categoryId: 'water' })] });

  expect(listIds(getDayProgress(diary, CURRENT_DATE).rows)).toContain('water');
});

describe('an entry dated after the current date', () => {
  const entries = [createEntry({ categoryId: 'legumes', date: '2027-01-15' })];

  it('is left out', () => {
    expect(getCategoryProgress(createDiary({ entries }), 'legumes', CURRENT_DATE).servings).toBe(0);
  });

  it('counts once its date arrives', () => {
    const diary = createDiary({ entries, currentDate: '2027-01-15' });

    expect(getCategoryProgress(diary, 'legumes', CURRENT_DATE).servings).toBe(1);
  });
});
