/** @jest-environment ./test/timeZoneEnvironment.js */
import {
  addCalendarDays,
  assertDateNotInFuture,
  countDaysBetween,
  getWeekday,
  getWeekRange,
  getWeekStart,
  isLocalDate,
  listDates,
  listMonths,
} from './dates';
import { getLocalDateTime } from './timeZones';

// Santiago changes its clocks at midnight, and Lord Howe by 30 minutes.
describe.each([
  ['UTC', 0],
  ['America/Mexico_City', 360],
  ['America/New_York', 300],
  ['America/Santiago', 180],
  ['Europe/Madrid', -60],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('with the process in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => setProcessTimeZone(timeZone));

  it('runs with the offset of that zone', () => {
    expect(new Date('2027-01-14T12:00:00Z').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  it('lists each day of a year once, across both DST changes', () => {
    const expectedDates = Array.from({ length: 365 }, (_, dayIndex) =>
      new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10),
    );

    expect(listDates({ startDate: '2027-01-01', endDate: '2027-12-31' })).toEqual(expectedDates);
  });

  it('adds one calendar day to every day of a year', () => {
    const dates = listDates({ startDate: '2027-01-01', endDate: '2028-01-01' });

    expect(dates.slice(0, -1).map((date) => addCalendarDays(date, 1))).toEqual(dates.slice(1));
  });

  it('counts calendar days across a DST change', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-30')).toBe(60);
  });

  it('puts a Sunday in the week of the preceding Monday', () => {
    expect(getWeekRange('2027-01-17')).toEqual({ startDate: '2027-01-11', endDate: '2027-01-17' });
  });

  it('puts 2026-12-31 and 2027-01-01 in one week', () => {
    expect([getWeekStart('2026-12-31'), getWeekStart('2027-01-01')]).toEqual(['2026-12-28', '2026-12-28']);
  });

  it('numbers Monday 1 and Sunday 7', () => {
    expect([getWeekday('2027-01-11'), getWeekday('2027-01-17')]).toEqual([1, 7]);
  });

  it('lists the months of 12 weeks', () => {
    expect(listMonths(getWeekRange('2027-01-14', 12))).toEqual(['2026-10', '2026-11', '2026-12', '2027-01']);
  });

  it.each([
    ['2027-01-12T05:59:00Z', 'America/Mexico_City', '2027-01-11', '23:59'],
    ['2027-01-12T06:00:00Z', 'America/Mexico_City', '2027-01-12', '00:00'],
    ['2027-03-28T22:00:00Z', 'Europe/Madrid', '2027-03-29', '00:00'],
  ])('reads %s in %s as %s %s', (instant, deviceTimeZone, date, time) => {
    expect(getLocalDateTime(new Date(instant), deviceTimeZone)).toEqual({ date, time });
  });
});

it.each(['2027-02-29', '2027-1-4', '2027-01-14T10:00', '0000-01-01', 'tomorrow', ''])(
  'rejects %j as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

it('accepts a leap day as a date', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

it('names both dates when a date is in the future', () => {
  expect(() => assertDateNotInFuture('2027-01-15', '2027-01-14')).toThrow(
    'date 2027-01-15 is after currentDate 2027-01-14',
  );
});

it("uses the engine's default zone when it rejects the name of the device's zone", () => {
  setProcessTimeZone('Asia/Kolkata');

  expect(getLocalDateTime(new Date('2027-01-14T20:00:00Z'), 'GMT+05:30')).toEqual({
    date: '2027-01-15',
    time: '01:30',
  });
});
