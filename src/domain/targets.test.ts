import { createBuiltInCategories, CURRENT_DATE, INSTALL_DATE } from '../../test/fakes/records';
import { applyCategoryChanges, findCategory } from './categories';
import { getTargetOnDate } from './targets';

const MONDAY = '2027-01-11';

function getBuiltIn(id, startDate = INSTALL_DATE) {
  return findCategory(createBuiltInCategories({}, startDate), id);
}

function getLastVersion(id, changes) {
  return applyCategoryChanges(getBuiltIn(id), changes, CURRENT_DATE).targetHistory.at(-1);
}

it('uses the first version for an earlier date', () => {
  expect(getTargetOnDate(getBuiltIn('vegetables', CURRENT_DATE), '2020-01-01').target).toBe(3);
});

it('records no version when the target is unchanged', () => {
  expect(
    applyCategoryChanges(getBuiltIn('vegetables'), { icon: 'carrot' }, CURRENT_DATE).targetHistory,
  ).toHaveLength(1);
});

it.each([
  ['daily to daily', 'vegetables', { target: 5 }, CURRENT_DATE],
  ['daily to no goal', 'vegetables', { target: 0 }, CURRENT_DATE],
  ['daily to weekly', 'vegetables', { period: 'weekly' }, MONDAY],
  ['weekly to daily', 'legumes', { period: 'daily' }, MONDAY],
  ['weekly to weekly', 'legumes', { target: 6 }, MONDAY],
])('starts a change from %s on the expected date', (_, id, changes, expectedStartDate) => {
  expect(getLastVersion(id, changes).startDate).toBe(expectedStartDate);
});

it.each([{ active: false }, { archived: true }])(
  'records target 0 and keeps the period for %j',
  (changes) => {
    expect(getLastVersion('legumes', changes)).toEqual({ startDate: MONDAY, period: 'weekly', target: 0 });
  },
);

it('changes only the setting of a hidden category', () => {
  const water = applyCategoryChanges(getBuiltIn('water'), { period: 'weekly', target: 40 }, CURRENT_DATE);

  expect(water).toMatchObject({
    period: 'weekly',
    target: 40,
    targetHistory: [{ startDate: INSTALL_DATE, period: 'daily', target: 0 }],
  });
});

it('never starts a version before the first one', () => {
  const legumes = applyCategoryChanges(getBuiltIn('legumes', '2027-01-13'), { target: 6 }, CURRENT_DATE);

  expect(legumes.targetHistory).toEqual([{ startDate: '2027-01-13', period: 'weekly', target: 6 }]);
});

it('replaces the versions that start on or after a new one', () => {
  const raised = applyCategoryChanges(getBuiltIn('vegetables'), { target: 5 }, '2027-01-12');

  const weekly = applyCategoryChanges(raised, { period: 'weekly', target: 20 }, CURRENT_DATE);

  expect(weekly.targetHistory.map((version) => version.startDate)).toEqual([INSTALL_DATE, MONDAY]);
});

it('drops a future version when its change is reverted after westward travel', () => {
  const raised = applyCategoryChanges(getBuiltIn('vegetables'), { target: 5 }, '2027-01-15');

  const reverted = applyCategoryChanges(raised, { target: 3 }, CURRENT_DATE);

  expect(getTargetOnDate(reverted, '2027-01-15').target).toBe(3);
});

it.each([-1, 0.25, 50.5, NaN])('rejects target %d', (target) => {
  expect(() => getLastVersion('vegetables', { target })).toThrow(RangeError);
});
