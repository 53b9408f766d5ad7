import { createDiary, createEntry, CURRENT_DATE } from '../../test/fakes/records';
import { getWeekRange } from './dates';
import { getVariety, getWeekVariety } from './variety';

it('counts a food eaten in each of four weeks once', () => {
  const entries = ['2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11'].map((date) =>
    createEntry({ date, categoryId: 'fruits', foodId: 'apple' }),
  );

  expect(getVariety(createDiary({ entries }), getWeekRange(CURRENT_DATE, 4)).categoryIdsByFoodId.size).toBe(
    1,
  );
});

it('reports entries without a food apart from the distinct foods', () => {
  const entries = [createEntry()];

  expect(getWeekVariety(createDiary({ entries }), CURRENT_DATE)).toMatchObject({
    categoryIdsByFoodId: new Map(),
    entriesWithoutFood: entries,
  });
});

it('compares the current week with the same weekdays of the week before', () => {
  const entries = [
    createEntry({ date: '2027-01-07', foodId: 'carrot' }),
    createEntry({ date: '2027-01-08', foodId: 'tomato' }),
    createEntry({ date: '2027-01-11', foodId: 'carrot' }),
    createEntry({ date: '2027-01-12', foodId: 'spinach' }),
  ];

  expect(getWeekVariety(createDiary({ entries }), CURRENT_DATE).foodCountChange).toBe(1);
});

it('makes no comparison with a week without entries', () => {
  const diary = createDiary({ entries: [createEntry({ foodId: 'carrot' })] });

  expect(getWeekVariety(diary, CURRENT_DATE).foodCountChange).toBeNull();
});

it('leaves out the entries of a missing category', () => {
  const diary = createDiary({ entries: [createEntry({ categoryId: 'missing', foodId: 'carrot' })] });

  expect(getWeekVariety(diary, CURRENT_DATE).categoryIdsByFoodId.size).toBe(0);
});
