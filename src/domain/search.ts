import { getStem, isWithinOneEdit, splitIntoWords } from './searchText';

export interface SearchDocument {
  id: string;
  name: string;
  /** Synonyms, including the name and the aliases of the other language. */
  aliases: readonly string[];
}

export interface SearchIndex {
  /** Returns document ids, best match first; empty if `query` has no letters or digits. */
  search(query: string): string[];
}

/**
 * `text` and `stemText` list the name, then the aliases, as `| bell pepper | capsicum |`. Each kind
 * of match is then one native substring search, which is fast without a JIT compiler.
 */
interface IndexedDocument {
  id: string;
  /** Index in `text` at which the name ends. */
  nameEndIndex: number;
  text: string;
  stemText: string;
}

interface VocabularyEntry {
  word: string;
  stem: string;
  firstLetter: string;
  secondLetter: string;
  documents: IndexedDocument[];
}

interface Match {
  id: string;
  rank: number;
}

const RANK = {
  exactName: 0,
  exactAlias: 1,
  inflectedName: 2,
  inflectedAlias: 3,
  nameStart: 4,
  nameWordStart: 5,
  aliasWordStart: 6,
  separateWords: 7,
} as const;

/** A shorter word is one edit away from too many others. */
const MIN_TYPO_LENGTH = 4;

/** From this length, a misspelled word also matches the start of a word and its singular or plural. */
const MIN_PARTIAL_TYPO_LENGTH = 6;

function joinTerms(terms: readonly string[]): string {
  return `| ${terms.join(' | ')} |`;
}

function createVocabularyEntry(word: string): VocabularyEntry {
  return {
    word,
    stem: getStem(word),
    firstLetter: word.charAt(0),
    secondLetter: word.charAt(1),
    documents: [],
  };
}

function indexDocuments(documents: readonly SearchDocument[]) {
  const entriesByWord = new Map<string, VocabularyEntry>();

  const indexedDocuments = documents.map(({ id, name, aliases }) => {
    const document: IndexedDocument = { id, nameEndIndex: 0, text: '|', stemText: '|' };
    for (const term of [name, ...aliases]) {
      for (const word of splitIntoWords(term)) {
        const entry = entriesByWord.get(word) ?? createVocabularyEntry(word);
        entriesByWord.set(word, entry);
        entry.documents.push(document);
        document.text += ` ${word}`;
        document.stemText += ` ${entry.stem}`;
      }
      document.nameEndIndex ||= document.text.length;
      document.text += ' |';
      document.stemText += ' |';
    }
    return document;
  });

  // Within a rank, the shorter name is the closer match: Tomato before Tomatillo.
  indexedDocuments.sort((first, second) => first.nameEndIndex - second.nameEndIndex);
  return { indexedDocuments, vocabulary: [...entriesByWord.values()] };
}

function filterByWord(documents: readonly IndexedDocument[], word: string): IndexedDocument[] {
  const prefixPattern = ` ${word}`;
  const stemPattern = ` ${getStem(word)} `;
  return documents.filter(
    ({ text, stemText }) => text.includes(prefixPattern) || stemText.includes(stemPattern),
  );
}

function findMatches(documents: readonly IndexedDocument[], words: readonly string[]): Match[] {
  const exactPattern = joinTerms([words.join(' ')]);
  const stemPattern = joinTerms([words.map(getStem).join(' ')]);
  const prefixPattern = ` ${words.join(' ')}`;

  function getRank({ text, stemText, nameEndIndex }: IndexedDocument): number {
    const exactIndex = text.indexOf(exactPattern);
    if (exactIndex >= 0) {
      return exactIndex === 0 ? RANK.exactName : RANK.exactAlias;
    }
    const stemIndex = stemText.indexOf(stemPattern);
    if (stemIndex >= 0) {
      return stemIndex === 0 ? RANK.inflectedName : RANK.inflectedAlias;
    }
    const prefixIndex = text.indexOf(prefixPattern);
    if (prefixIndex < 0) {
      return RANK.separateWords;
    }
    if (prefixIndex === 1) {
      return RANK.nameStart;
    }
    return prefixIndex < nameEndIndex ? RANK.nameWordStart : RANK.aliasWordStart;
  }

  return words
    .reduce(filterByWord, documents)
    .map((document) => ({ id: document.id, rank: getRank(document) }));
}

function findCorrections(vocabulary: readonly VocabularyEntry[], input: string): VocabularyEntry[] {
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

function sortIdsByRank(matches: readonly Match[]): string[] {
  const idsByRank = Object.values(RANK).map((): string[] => []);
  for (const { id, rank } of matches) {
    idsByRank[rank]?.push(id);
  }
  return [...new Set(idsByRank.flat())];
}

/**
 * Builds an index that ignores case, accents and punctuation, and matches word starts and plurals.
 * One typo is tolerated, but only when the query as typed matches no document.
 */
export function createSearchIndex(documents: readonly SearchDocument[]): SearchIndex {
  const { indexedDocuments, vocabulary } = indexDocuments(documents);

  function findTypoMatches(words: readonly string[]): Match[] {
    const unknownWord = words.find((word) => filterByWord(indexedDocuments, word).length === 0);
    if (!unknownWord || unknownWord.length < MIN_TYPO_LENGTH) {
      return [];
    }
    return findCorrections(vocabulary, unknownWord).flatMap((correction) =>
      findMatches(
        correction.documents,
        words.map((word) => (word === unknownWord ? correction.word : word)),
      ),
    );
  }

  return {
    search(query) {
      const words = splitIntoWords(query);
      if (words.length === 0) {
        return [];
      }
      const matches = findMatches(indexedDocuments, words);
      return sortIdsByRank(matches.length > 0 ? matches : findTypoMatches(words));
    },
  };
}
