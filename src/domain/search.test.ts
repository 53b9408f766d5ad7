import * as fc from 'fast-check';

import { createSearchIndex } from './search';

/** Searches documents given as `[name, ...aliases]`; the name is also the id. */
function searchNames(query: string, ...termLists: [string, ...string[]][]): string[] {
  return createSearchIndex(termLists.map(([name, ...aliases]) => ({ id: name, name, aliases }))).search(
    query,
  );
}

describe('matching', () => {
  it('ignores case and accents in the query', () => {
    expect(searchNames('MÁNGO', ['Mango'], ['Pear'])).toEqual(['Mango']);
  });

  it('matches n with ñ', () => {
    expect(searchNames('nam', ['Ñame'], ['Pear'])).toEqual(['Ñame']);
  });

  it('ignores extra spaces', () => {
    expect(searchNames('  olive    oil ', ['Olive oil'], ['Olives'])).toEqual(['Olive oil']);
  });

  it('matches the start of any word', () => {
    expect(searchNames('pep', ['Bell pepper'], ['Pear'])).toEqual(['Bell pepper']);
  });

  it('does not match the middle of a word', () => {
    expect(searchNames('apple', ['Pineapple'])).toEqual([]);
  });

  it('matches an alias', () => {
    expect(searchNames('auberg', ['Eggplant', 'aubergine'], ['Pear'])).toEqual(['Eggplant']);
  });

  it('matches a singular name with a plural query', () => {
    expect(searchNames('limones', ['Limón'], ['Pear'])).toEqual(['Limón']);
  });

  it('matches a plural name with a singular query', () => {
    expect(searchNames('nuez', ['Nueces'], ['Pear'])).toEqual(['Nueces']);
  });

  it('matches words in any order', () => {
    expect(searchNames('oil olive', ['Olive oil'], ['Corn oil'])).toEqual(['Olive oil']);
  });

  it('requires every word of the query', () => {
    expect(searchNames('black rice', ['Black beans'], ['Rice'])).toEqual([]);
  });

  it.each(['', '   ', '(', '*', '|', '.*', '\\', '🥦', '❤️'])('returns nothing for %j', (query) => {
    expect(searchNames(query, ['Soup (🥦) * | ❤️'])).toEqual([]);
  });

  it('returns nothing for the name of an Object.prototype member', () => {
    expect(searchNames('constructor', ['Pear'])).toEqual([]);
  });

  it('finds a document by its own name, whatever symbols surround it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const name = `${text} soup`;
        expect(searchNames(name, [name])).toEqual([name]);
      }),
    );
  });
});

describe('ranking', () => {
  it('ranks an exact name before an exact alias', () => {
    expect(searchNames('tuna', ['Fig', 'tuna'], ['Tuna'])).toEqual(['Tuna', 'Fig']);
  });

  it('ranks an exact alias before a name that starts with the query', () => {
    expect(searchNames('papa', ['Papaya'], ['Potatoes', 'papa'])).toEqual(['Potatoes', 'Papaya']);
  });

  it('ranks the plural of the query before a name that starts with the query', () => {
    expect(searchNames('pea', ['Pear'], ['Peas'])).toEqual(['Peas', 'Pear']);
  });

  it('ranks the first word of a name, then its other words, then aliases', () => {
    expect(searchNames('bea', ['Tofu', 'bean curd'], ['Red beans'], ['Bean sprouts'])).toEqual([
      'Bean sprouts',
      'Red beans',
      'Tofu',
    ]);
  });

  it('ranks the shorter name first among equal matches', () => {
    expect(searchNames('tom', ['Tomatillo'], ['Tomato'])).toEqual(['Tomato', 'Tomatillo']);
  });
});

describe('fallback', () => {
  it('ignores a word that no document has', () => {
    expect(searchNames('everything bagel', ['Bagel'], ['Pear'])).toEqual(['Bagel']);
  });

  it('ignores a modifier that another name has', () => {
    expect(searchNames('fried okra', ['Okra'], ['Fried rice'])).toEqual(['Okra']);
  });

  it('ignores a word that only an alias has', () => {
    expect(searchNames('hard egg', ['Egg'], ['Cheddar', 'hard cheese'])).toEqual(['Egg']);
  });

  it('returns each food in the order of the query', () => {
    expect(searchNames('salmon and rice', ['Rice'], ['Salmon'], ['Pear'])).toEqual(['Salmon', 'Rice']);
  });

  it('leaves out a name that the query contains only in part', () => {
    expect(searchNames('salmon and rice', ['Salmon'], ['Rice'], ['Rice cakes'])).toEqual(['Salmon', 'Rice']);
  });

  it('ranks the term with more words first', () => {
    expect(searchNames('shrimp fried rice', ['Rice'], ['Fried rice'])).toEqual(['Fried rice', 'Rice']);
  });

  it('ranks the best match of each food before a second match of one', () => {
    expect(searchNames('beans and rice', ['Pinto', 'beans'], ['Navy', 'beans'], ['Basmati', 'rice'])).toEqual(
      ['Pinto', 'Basmati', 'Navy'],
    );
  });

  it('ranks a contained name before a document whose aliases each have one word', () => {
    expect(
      searchNames('pan con queso', ['Dulces', 'pan dulce', 'concha', 'tarta de queso'], ['Queso']),
    ).toEqual(['Queso', 'Dulces']);
  });

  it('does not apply when one name has all the words', () => {
    expect(searchNames('rice chicken', ['Chicken and rice'], ['Rice'])).toEqual(['Chicken and rice']);
  });

  it.each(['qwzx vbnk', 'qwzx and', 'fried qwzx'])('returns nothing for %j', (query) => {
    expect(searchNames(query, ['Fish and chips', 'fried'])).toEqual([]);
  });
});

describe('typos', () => {
  it.each(['spinich', 'spnach', 'spinnach', 'spinahc', 'psinach', 'pinach', 'zpinach', 'aspinach'])(
    'corrects %s',
    (query) => {
      expect(searchNames(query, ['Spinach'], ['Pear'])).toEqual(['Spinach']);
    },
  );

  it('corrects one word of several', () => {
    expect(searchNames('olvie oil', ['Olive oil'], ['Olive'])).toEqual(['Olive oil']);
  });

  it('corrects an unfinished word', () => {
    expect(searchNames('cauliflwo', ['Cauliflower'])).toEqual(['Cauliflower']);
  });

  it('corrects a plural', () => {
    expect(searchNames('bannanas', ['Banana'])).toEqual(['Banana']);
  });

  it('leaves out typo matches when the query matches as typed', () => {
    expect(searchNames('beef', ['Beet'], ['Beef'])).toEqual(['Beef']);
  });

  it('does not correct two typos', () => {
    expect(searchNames('zpinich', ['Spinach'])).toEqual([]);
  });

  it('does not correct a three-letter word', () => {
    expect(searchNames('jam', ['Yam'])).toEqual([]);
  });

  it('returns a document once when several of its words are corrections', () => {
    expect(searchNames('yogurd', ['Yogurt', 'yogur'])).toEqual(['Yogurt']);
  });
});
