import { createDailyEntries, createExampleWeekEntries } from '../../test/fakes/exampleWeek';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createDiary,
  createEntry,
  CURRENT_DATE,
} from '../../test/fakes/records';
import { presets } from '../content/presets';
import { applyBuiltInTargets, applyCategoryChanges } from './categories';
import { listDates } from './dates';
import { getCategoryProgress, getDayProgress } from './dayProgress';
import { getWeekProgress } from './weekProgress';

function getRow(diary, id, date = diary.currentDate) {
  return getWeekProgress(diary, date).rows.find((row) => row.category.id === id);
}

function changeCategory(categories, id, changes, date) {
  return categories.map((category) =>
    category.id === id ? applyCategoryChanges(category, changes, date) : category,
  );
}

/** Returns every figure of each day and week of January 2027, without the category records. */
function getJanuaryFigures(diary) {
  const figures = listDates({ startDate: '2027-01-01', endDate: '2027-01-31' }).map((date) => {
    const { scoredRows, metCount, weekCompletion } = getDayProgress(diary, date);
    return { scoredRows, metCount, weekCompletion, week: getWeekProgress(diary, date) };
  });
  return JSON.stringify(figures, (key, value) => (key === 'category' ? value.id : value));
}

describe('the worked example', () => {
  const entries = createExampleWeekEntries();
  const diary = createDiary({ entries });

  it.each([
    ['vegetables', 12, 12, 9, 'met'],
    ['fruits', 8, 8, 6, 'met'],
    ['proteins', 6.5, 10, 4, 'meetsExpected'],
    ['carbohydrates', 13, 12, 9, 'met'],
    ['legumes', 0.5, 4, 1, 'belowExpected'],
    ['healthy-fats', 8, 8, 6, 'met'],
    ['nuts-seeds', 2, 3, 1, 'meetsExpected'],
    ['dairy', 5.5, 8, 6, 'belowExpected'],
  ])(
    'shows %s at %d / %d with %d expected as %s',
    (id, loggedServings, targetServings, expectedServings, progressStatus) => {
      expect(getRow(diary, id)).toMatchObject({
        loggedServings,
        targetServings,
        expectedServings,
        progressStatus,
      });
    },
  );

  it('has 4 of 8 met and 2 more that meet their expected servings', () => {
    expect(getWeekProgress(diary, CURRENT_DATE).score).toEqual({
      metCount: 4,
      meetsExpectedCount: 2,
      totalCount: 8,
    });
  });

  it('finds legumes furthest below its expected servings', () => {
    expect(getWeekProgress(diary, CURRENT_DATE).furthestBelowExpected.category.id).toBe('legumes');
  });

  it('fills a weekly cell by a seventh of the target', () => {
    expect(getRow(diary, 'legumes').days[1].fillRatio).toBeCloseTo(0.875);
  });

  describe('with vegetables raised to 5 on Thursday', () => {
    const categories = changeCategory(diary.categories, 'vegetables', { target: 5 }, CURRENT_DATE);
    const row = getRow({ ...diary, categories }, 'vegetables');

    it('keeps Monday to Wednesday full', () => {
      expect(row.days.slice(0, 3).map((day) => day.fillRatio)).toEqual([1, 1, 1]);
    });

    it('reads 12 / 14', () => {
      expect(row).toMatchObject({ loggedServings: 12, targetServings: 14 });
    });
  });

  it('still counts out of 8 after a preset is applied while water is hidden', () => {
    const { targets } = presets.find(({ id }) => id === 'mediterranean');
    const categories = applyBuiltInTargets(diary.categories, targets, CURRENT_DATE);

    expect(getWeekProgress({ ...diary, categories }, CURRENT_DATE).score.totalCount).toBe(8);
  });
});

describe('a later change', () => {
  const entries = listDates({ startDate: '2027-01-01', endDate: '2027-02-09' }).flatMap((date) => [
    createEntry({ date, servings: 3 }),
    createEntry({ date, categoryId: 'dairy' }),
  ]);
  const diary = createDiary({ entries, currentDate: '2027-03-10' });
  const raisedCategories = changeCategory(diary.categories, 'vegetables', { target: 5 }, '2027-02-10');

  it.each([
    ['raising vegetables on February 10', raisedCategories],
    ['hiding dairy in March', changeCategory(diary.categories, 'dairy', { active: false }, '2027-03-10')],
    ['creating a category in March', appendCustomCategory(diary.categories, {}, '2027-03-10')],
  ])('leaves January unchanged after %s', (_, categories) => {
    expect(getJanuaryFigures({ ...diary, categories })).toBe(getJanuaryFigures(diary));
  });

  it('leaves February 8 and 9 unchanged after raising vegetables on February 10', () => {
    const { days } = getRow({ ...diary, categories: raisedCategories }, 'vegetables', '2027-02-10');

    expect(days.slice(0, 3).map((day) => day.target)).toEqual([3, 3, 5]);
  });
});

describe('an install on Friday', () => {
  const categories = createBuiltInCategories({}, '2027-01-15');
  const entries = [createEntry({ date: '2027-01-15' })];

  it('has a vegetables target of 9 on Sunday', () => {
    const diary = createDiary({ categories, entries, currentDate: '2027-01-17' });

    expect(getRow(diary, 'vegetables').targetServings).toBe(9);
  });

  it('adds the target of an earlier day that is filled in', () => {
    const diary = createDiary({
      categories,
      entries: [createEntry({ date: '2027-01-12' })],
      currentDate: '2027-01-17',
    });

    expect(getRow(diary, 'vegetables').targetServings).toBe(12);
  });

  it('leaves unmet weekly categories out of the total once the week is completed', () => {
    const diary = createDiary({ categories, entries, currentDate: '2027-01-20' });

    expect(getWeekProgress(diary, '2027-01-15').score.totalCount).toBe(5);
  });

  it('keeps a met weekly category in the total of the completed week', () => {
    const legumes = createEntry({ categoryId: 'legumes', date: '2027-01-16', servings: 4 });
    const diary = createDiary({ categories, entries: [legumes], currentDate: '2027-01-20' });

    expect(getWeekProgress(diary, '2027-01-15').score).toMatchObject({ metCount: 1, totalCount: 6 });
  });

  it('does not score a week that ended before it', () => {
    const diary = createDiary({
      categories,
      entries: [createEntry({ date: '2027-01-05' })],
      currentDate: '2027-01-17',
    });

    expect(getWeekProgress(diary, '2027-01-05')).toMatchObject({ hasEntries: true, score: null });
  });
});

describe('water shown on Saturday with 6 logged', () => {
  const saturday = '2027-01-16';
  const diary = createDiary({
    categories: changeCategory(createBuiltInCategories(), 'water', { active: true }, saturday),
    entries: [3, 3].map((servings) => createEntry({ categoryId: 'water', date: saturday, servings })),
    currentDate: saturday,
  });

  it('reads 6 / 6 on the day', () => {
    expect(getCategoryProgress(diary, 'water', saturday)).toMatchObject({ servings: 6, target: 6 });
  });

  it('reads 6 / 6 in the week', () => {
    expect(getRow(diary, 'water')).toMatchObject({ loggedServings: 6, targetServings: 6 });
  });
});

it('counts December 31 and January 1 in one week', () => {
  const diary = createDiary({
    categories: createBuiltInCategories({ fruits: { period: 'weekly', target: 14 } }),
    entries: createDailyEntries('fruits', [2, 2], '2026-12-31'),
  });

  expect(getRow(diary, 'fruits', '2027-01-01')).toMatchObject({ loggedServings: 4, targetServings: 14 });
});

it('does not score a week without entries', () => {
  expect(getWeekProgress(createDiary(), CURRENT_DATE).score).toBeNull();
});

it('does not score a week in which every target is 0', () => {
  const categories = createBuiltInCategories({ vegetables: { target: 0 } }).slice(0, 1);

  expect(
    getWeekProgress(createDiary({ categories, entries: [createEntry()] }), CURRENT_DATE).score,
  ).toBeNull();
});

it('breaks a tie for furthest below expected by sortOrder', () => {
  const diary = createDiary({ entries: [createEntry({ categoryId: 'vegetables' })] });

  expect(getWeekProgress(diary, CURRENT_DATE).furthestBelowExpected.category.id).toBe('fruits');
});

it('finds a missed weekly target of 0.5 furthest below expected in a completed week', () => {
  const categories = createBuiltInCategories({ vegetables: { period: 'weekly', target: 0.5 } });
  const diary = createDiary({
    categories,
    entries: [createEntry({ categoryId: 'fruits', date: '2027-01-04' })],
  });

  expect(getWeekProgress(diary, '2027-01-04').furthestBelowExpected.category.id).toBe('vegetables');
});
