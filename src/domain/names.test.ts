import { getNameComparisonKey, getNameLength, normalizeName } from './names';

it('trims a name and collapses its inner whitespace', () => {
  expect(normalizeName('  Green \t TEA ')).toBe('Green TEA');
});

it('normalizes a name to NFC', () => {
  expect(normalizeName('Pin\u0303a')).toBe('Piña');
});

it('counts an emoji as one code point', () => {
  expect(getNameLength('🥦🥕')).toBe(2);
});

it('compares names ignoring case and accents', () => {
  expect(getNameComparisonKey(' PLÁTANO ')).toBe(getNameComparisonKey('platano'));
});

it('distinguishes ñ from n', () => {
  expect(getNameComparisonKey('PIÑA')).not.toBe(getNameComparisonKey('pina'));
});
