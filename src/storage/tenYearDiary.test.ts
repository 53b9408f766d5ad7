import { ANDROID_ROW_LIMIT_BYTES, createFakeStorage } from '../../test/fakes/fakeStorage';
import { generateEntries } from '../../test/fakes/generatedDiary';
import { CURRENT_DATE } from '../../test/fakes/records';
import { serializeDiary } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';
import { addCalendarDays, getWeekRange } from '../domain/dates';
import { listAllEntries, listCountedEntries } from '../domain/entries';
import { parseMonthKey } from './keys';

const entries = generateEntries({ endDate: CURRENT_DATE, dayCount: 3653, entriesPerDay: 20, seed: 1 });
const items = serializeDiary({ entries });

const launchTenYearDiary = () => launchStore({ storage: createFakeStorage(items) });

const listReadMonths = (storage) =>
  storage.calls.filter(({ method }) => method === 'getItem').flatMap(({ key }) => parseMonthKey(key) ?? []);

it('keeps every document under a tenth of the Android row limit', () => {
  const largestByteCount = Math.max(...Object.values(items).map((text) => Buffer.byteLength(text)));

  expect(largestByteCount).toBeLessThan(ANDROID_ROW_LIMIT_BYTES / 10);
});

it('reads only the months of the last 12 weeks at launch', async () => {
  const { storage } = await launchTenYearDiary();

  expect(listReadMonths(storage)).toEqual(['2026-10', '2026-11', '2026-12', '2027-01']);
});

describe('paging back week by week to the first entry', () => {
  const pagedEntries = [];
  let launched;

  beforeAll(async () => {
    launched = await launchTenYearDiary();
    let range = getWeekRange(CURRENT_DATE);
    while (range.endDate >= entries[0].date) {
      await launched.actions.loadMonths(range);
      pagedEntries.unshift(...listCountedEntries(launched.getState(), range));
      range = getWeekRange(addCalendarDays(range.startDate, -1));
    }
  });

  it('finds every entry', () => {
    expect(JSON.stringify(pagedEntries) === JSON.stringify(entries)).toBe(true);
  });

  it('holds each entry once', () => {
    expect(listAllEntries(launched.getState().entriesByMonth).length).toBe(entries.length);
  });

  it('reads each month once', () => {
    expect(listReadMonths(launched.storage).sort()).toEqual(
      Object.keys(items).flatMap((key) => parseMonthKey(key) ?? []),
    );
  });
});
