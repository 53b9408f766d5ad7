/** @jest-environment ./test/timeZoneEnvironment.js */
import { createDateFormatters } from './dateFormatters';
import { createI18n } from './i18n';
import { createNumberFormatters } from './numberFormatters';

const TIME_ZONE = 'America/Mexico_City';

function getDateFormatters(localeTag, uses24hourClock = null) {
  return createDateFormatters({ localeTag, uses24hourClock, currentYear: '2027' });
}

beforeAll(() => setProcessTimeZone(TIME_ZONE));

it('formats a date as itself west of UTC', () => {
  expect(getDateFormatters('es-MX').formatLongDate('2027-01-11')).toBe('lunes, 11 de enero');
});

it('adds the year to a date of another year', () => {
  expect(getDateFormatters('en-US').formatShortDate('2026-12-21')).toBe('Dec 21, 2026');
});

it.each([
  ['en-US', '2027-01-11', '2027-01-17', 'January 11 – 17'],
  ['es-ES', '2027-01-11', '2027-01-17', '11 – 17 de enero'],
  ['en-US', '2026-12-14', '2026-12-20', 'December 14 – 20, 2026'],
  ['en-US', '2027-03-29', '2027-04-04', 'Mar 29 – Apr 4'],
])('formats a range in %s from %s to %s', (localeTag, startDate, endDate, expectedText) => {
  expect(getDateFormatters(localeTag).formatDateRange({ startDate, endDate })).toBe(expectedText);
});

it('follows the 24-hour setting of the device rather than the locale', () => {
  expect(getDateFormatters('en-US', true).formatTime('20:05')).toBe('20:05');
});

describe('numbers', () => {
  const { formatServings, formatServingAmount } = createNumberFormatters(createI18n('en').t, {
    decimalSeparator: ',',
    usesUsUnits: true,
  });

  it.each([
    [0.5, '0,5 servings'],
    [1, '1 serving'],
    [1.5, '1,5 servings'],
  ])('formats %d as %s', (servings, expectedText) => {
    expect(formatServings(servings)).toBe(expectedText);
  });

  it('adds ounces on a device with US units', () => {
    expect(formatServingAmount({ measure: '', amount: 78, unit: 'g' })).toBe('78\u00a0g / 2,8\u00a0oz');
  });
});
