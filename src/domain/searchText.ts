const NON_ASCII = /[^ -~]/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/u;

/** Shorter words keep their final `s` or `e`: "res" and "pie" are singular. */
const MIN_INFLECTED_LENGTH = 4;

/** Final letters that change in a plural: berry/berries, leaf/leaves, nuez/nueces. */
const PLURAL_LETTERS = new Map([
  ['y', 'i'],
  ['f', 'v'],
  ['z', 'c'],
]);

/** Splits `text` into lowercase words without accents; `ñ` becomes `n`. */
export function splitIntoWords(text: string): string[] {
  const decomposedText = NON_ASCII.test(text) ? text.normalize('NFD') : text;
  return decomposedText.toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '').split(SEPARATORS).filter(Boolean);
}

function removeSuffix(word: string, suffix: string): string {
  return word.length >= MIN_INFLECTED_LENGTH && word.endsWith(suffix) ? word.slice(0, -1) : word;
}

/** Returns a key that the singular and the plural of an English or Spanish `word` share. */
export function getStem(word: string): string {
  const stem = removeSuffix(removeSuffix(word, 's'), 'e');
  const pluralLetter = PLURAL_LETTERS.get(stem.slice(-1));
  return pluralLetter ? stem.slice(0, -1) + pluralLetter : stem;
}

/**
 * Returns whether at most one substitution, deletion, insertion or adjacent transposition turns
 * `input` into `word`.
 */
export function isWithinOneEdit(input: string, word: string): boolean {
  const lengthDifference = input.length - word.length;
  if (lengthDifference > 1 || lengthDifference < -1) {
    return false;
  }
  let index = 0;
  while (index < input.length && input[index] === word[index]) {
    index += 1;
  }
  if (lengthDifference > 0) {
    return input.endsWith(word.slice(index));
  }
  if (lengthDifference < 0) {
    return word.endsWith(input.slice(index));
  }
  const isTransposition = input[index] === word[index + 1] && input[index + 1] === word[index];
  return input.endsWith(word.slice(index + (isTransposition ? 2 : 1)));
}
