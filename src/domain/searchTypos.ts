import { getStem, isWithinOneEdit } from './searchText';

export interface VocabularyEntry<Document> {
  word: string;
  stem: string;
  firstLetter: string;
  secondLetter: string;
  documents: Document[];
}

/** A shorter word is one edit away from too many others. */
const MIN_TYPO_LENGTH = 4;

/** From this length, a misspelled word also matches the start of a word and its singular or plural. */
const MIN_PARTIAL_TYPO_LENGTH = 6;

export function createVocabularyEntry<Document>(word: string): VocabularyEntry<Document> {
  return {
    word,
    stem: getStem(word),
    firstLetter: word.charAt(0),
    secondLetter: word.charAt(1),
    documents: [],
  };
}

/** Returns the entries of `vocabulary` that are one typo away from `input`. */
export function findCorrections<Document>(
  vocabulary: readonly VocabularyEntry<Document>[],
  input: string,
): VocabularyEntry<Document>[] {
  if (input.length < MIN_TYPO_LENGTH) {
    return [];
  }
  const [firstLetter, secondLetter] = input;
  // One edit leaves one of the first two letters among the first two, which rules out most words cheaply.
  const candidates = vocabulary.filter(
    (entry) =>
      entry.firstLetter === firstLetter ||
      entry.firstLetter === secondLetter ||
      entry.secondLetter === firstLetter ||
      entry.secondLetter === secondLetter,
  );
  if (input.length < MIN_PARTIAL_TYPO_LENGTH) {
    return candidates.filter(({ word }) => isWithinOneEdit(input, word));
  }
  const inputStem = getStem(input);
  return candidates.filter(
    ({ word, stem }) =>
      isWithinOneEdit(input, word) ||
      isWithinOneEdit(inputStem, stem) ||
      (word.length > input.length && isWithinOneEdit(input, word.slice(0, input.length))),
  );
}
