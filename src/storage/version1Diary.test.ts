import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { CURRENT_DATE } from '../../test/fakes/records';
import { version1Documents, version1Items } from '../../test/fixtures/version1Diary';
import { launchStore } from '../../test/launchStore';
import { listAllEntries } from '../domain/entries';
import { getWeekProgress } from '../domain/weekProgress';

async function openVersion1Diary() {
  const { actions, getState, storage } = await launchStore({ storage: createFakeStorage(version1Items) });
  await actions.loadMonths({ startDate: '2026-01-01', endDate: CURRENT_DATE });
  await actions.flushWrites();
  return { state: getState(), storage };
}

it('opens without recovery', async () => {
  const { state } = await openVersion1Diary();

  expect(state).toMatchObject({ launchStatus: 'ready', recoveredKeys: [] });
});

it.each([
  ['settings', 'gajo/settings'],
  ['categories', 'gajo/categories'],
  ['userFoods', 'gajo/foods'],
  ['reminders', 'gajo/reminders'],
])('loads every field of %s', async (collectionName, key) => {
  const { state } = await openVersion1Diary();

  expect(state[collectionName]).toEqual(version1Documents[key].data);
});

it.each(['2026-03', '2026-06', '2026-12', '2027-01'])('loads every entry of %s', async (month) => {
  const { state } = await openVersion1Diary();

  expect(state.entriesByMonth[month]).toEqual(version1Documents[`gajo/entries/${month}`].data);
});

it('still knows every food that the diary refers to', async () => {
  const { state } = await openVersion1Diary();
  const foodIds = [
    ...Object.keys(state.userFoods.builtInOverrides),
    ...listAllEntries(state.entriesByMonth).flatMap(({ foodId }) => foodId ?? []),
  ];

  expect(foodIds.filter((foodId) => !state.foodsById.has(foodId))).toEqual([]);
});

it('scores a week by the stored target history', async () => {
  const { state } = await openVersion1Diary();

  const row = getWeekProgress(state, CURRENT_DATE).rows.find(({ category }) => category.id === 'vegetables');

  expect(row).toMatchObject({ loggedServings: 8, targetServings: 15 });
});

it('leaves every stored item as it was, the backup included', async () => {
  const { storage } = await openVersion1Diary();

  expect(Object.fromEntries(storage.items)).toEqual(version1Items);
});
