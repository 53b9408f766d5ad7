import { getStem, isWithinOneEdit, splitIntoWords } from './searchText';

describe('splitIntoWords', () => {
  it('removes case and accents', () => {
    expect(splitIntoWords('PLÁTANO Piña')).toEqual(['platano', 'pina']);
  });

  it('splits on whitespace and punctuation', () => {
    expect(splitIntoWords('  black-eyed   (peas) ')).toEqual(['black', 'eyed', 'peas']);
  });

  it.each(["lamb's", 'lamb’s'])('keeps %s as one word', (text) => {
    expect(splitIntoWords(text)).toEqual(['lambs']);
  });

  it('keeps digits and letters of other scripts', () => {
    expect(splitIntoWords('2% Борщ 豆腐')).toEqual(['2', 'борщ', '豆腐']);
  });
});

describe('getStem', () => {
  it.each([
    ['apple', 'apples'],
    ['tomato', 'tomatoes'],
    ['peach', 'peaches'],
    ['berry', 'berries'],
    ['leaf', 'leaves'],
    ['pie', 'pies'],
    ['tomate', 'tomates'],
    ['frijol', 'frijoles'],
    ['nuez', 'nueces'],
    ['aji', 'ajies'],
  ])('returns the same stem for %s and %s', (singular, plural) => {
    expect(getStem(plural)).toBe(getStem(singular));
  });

  it('keeps the final s of a three-letter word', () => {
    expect(getStem('res')).toBe('res');
  });
});

describe('isWithinOneEdit', () => {
  it.each([
    ['no edit', 'carrot'],
    ['a substitution', 'carrat'],
    ['a missing letter', 'carot'],
    ['an extra letter', 'carrott'],
    ['a transposition', 'carrto'],
  ])('accepts %s', (_edit, input) => {
    expect(isWithinOneEdit(input, 'carrot')).toBe(true);
  });

  it.each(['karrat', 'carr', 'carrotss', 'acrrto', 'karot', 'karrott'])(
    'rejects the two edits in %s',
    (input) => {
      expect(isWithinOneEdit(input, 'carrot')).toBe(false);
    },
  );
});
