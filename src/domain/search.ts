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
  nameLength: number;
  text: string;
  stemText: string;
}

interface VocabularyEntry {
  word: string;
  stem: string;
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
const MIN_PREFIX_TYPO_LENGTH = 6;

function joinTerms(terms: readonly string[]): string {
  return `| ${terms.join(' | ')} |`;
}

function indexDocuments(documents: readonly SearchDocument[]) {
  const entriesByWord = new Map<string, VocabularyEntry>();

  const indexedDocuments = documents.map(({ id, name, aliases }) => {
    const document: IndexedDocument = { id, nameLength: 0, text: '|', stemText: '|' };
    for (const term of [name, ...aliases]) {
      for (const word of splitIntoWords(term)) {
        const entry = entriesByWord.get(word) ?? { word, stem: getStem(word), documents: [] };
        entriesByWord.set(word, entry);
        entry.documents.push(document);
        document.text += ` ${word}`;
        document.stemText += ` ${entry.stem}`;
      }
      document.nameLength ||= document.text.length;
      document.text += ' |';
      document.stemText += ' |';
    }
    return document;
  });

  indexedDocuments.sort((first, second) => first.nameLength - second.nameLength);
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

  function getRank({ text, stemText, nameLength }: IndexedDocument): number {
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
    return prefixIndex < nameLength ? RANK.nameWordStart : RANK.aliasWordStart;
  }

  return words
    .reduce(filterByWord, documents)
    .map((document) => ({ id: document.id, rank: getRank(document) }));
}

function findCorrections(vocabulary: readonly VocabularyEntry[], input: string): VocabularyEntry[] {
  const inputStem = getStem(input);
  const allowPrefix = input.length >= MIN_PREFIX_TYPO_LENGTH;
  const [first, second] = input;
  return vocabulary.filter(
    ({ word, stem }) =>
      // One edit leaves one of the first two letters among the first two; this skips most words cheaply.
      (word[0] === first || word[1] === second || word[0] === second || word[1] === first) &&
      (isWithinOneEdit(input, word, allowPrefix) || isWithinOneEdit(inputStem, stem, false)),
  );
}

function sortIdsByRank(matches: readonly Match[]): string[] {
  const idsByRank = Object.values(RANK).map((): string[] => []);
  for (const { id, rank } of matches) {
    idsByRank[rank]?.push(id);
  }
  return [...new Set(idsByRank.flat())];
}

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
