import { convertTarget, getNearestTarget, parseDecimal, validateTarget } from './targetInput';

it.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 14 ', 14],
  [',5', 0.5],
  ['2,', 2],
  ['02.50', 2.5],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', ' ', ',', '-1', '1e1', '0x10', '1,5,0', '1 5', 'two', 'Infinity'])(
  'does not parse "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it.each([
  [0, null],
  [50, null],
  [50.5, 'outOfRange'],
  [2.3, 'invalidStep'],
  [null, 'notANumber'],
])('validates target %s as %s', (target, expectedError) => {
  expect(validateTarget(target)).toBe(expectedError);
});

it.each([
  ['2,3', 2.5],
  ['900', 50],
  ['', 0],
])('rounds "%s" to the valid target %d', (text, expectedTarget) => {
  expect(getNearestTarget(text)).toBe(expectedTarget);
});

it('converts a daily target to an exact weekly one', () => {
  expect(convertTarget({ period: 'daily', target: 1.5 })).toEqual({
    period: 'weekly',
    target: 10.5,
    isExact: true,
  });
});

it('marks a daily equivalent between two steps as inexact', () => {
  expect(convertTarget({ period: 'weekly', target: 4 }).isExact).toBe(false);
});
