import { createFallbackIndex, type Term } from './searchFallback';
import { getStem, splitIntoWords } from './searchText';
import { createVocabularyEntry, findCorrections, type VocabularyEntry } from './searchTypos';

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
  sameTerm: 7,
  fallback: 8,
  separateTerms: 9,
} as const;

function joinTerms(terms: readonly string[]): string {
  return `| ${terms.join(' | ')} |`;
}

function indexDocuments(documents: readonly SearchDocument[]) {
  const entriesByWord = new Map<string, VocabularyEntry<IndexedDocument>>();
  const terms: Term[] = [];

  const indexedDocuments = documents.map(({ id, name, aliases }) => {
    const document: IndexedDocument = { id, nameEndIndex: 0, text: '|', stemText: '|' };
    for (const term of [name, ...aliases]) {
      const stems: string[] = [];
      for (const word of splitIntoWords(term)) {
        const entry = entriesByWord.get(word) ?? createVocabularyEntry(word);
        entriesByWord.set(word, entry);
        entry.documents.push(document);
        document.text += ` ${word}`;
        document.stemText += ` ${entry.stem}`;
        stems.push(entry.stem);
      }
      terms.push({ documentId: id, isName: term === name, stems });
      document.nameEndIndex ||= document.text.length;
      document.text += ' |';
      document.stemText += ' |';
    }
    return document;
  });

  // Within a rank, the shorter name is the closer match: Tomato before Tomatillo.
  indexedDocuments.sort((first, second) => first.nameEndIndex - second.nameEndIndex);
  return { indexedDocuments, terms, vocabulary: [...entriesByWord.values()] };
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
  const stemStarts = words.map((word) => ` ${getStem(word)}`);

  function hasAllWords(stemTerm: string): boolean {
    return stemStarts.every((stemStart) => stemTerm.includes(stemStart));
  }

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
      return stemText.split('|').some(hasAllWords) ? RANK.sameTerm : RANK.separateTerms;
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

function sortIdsByRank(matches: readonly Match[]): string[] {
  const idsByRank = Object.values(RANK).map((): string[] => []);
  for (const { id, rank } of matches) {
    idsByRank[rank]?.push(id);
  }
  return [...new Set(idsByRank.flat())];
}

/**
 * Builds an index that ignores case, accents and punctuation, and matches word starts and plurals.
 * One typo is tolerated, but only when the query as typed matches no document. When no
 * single name or alias has all the words, the names and aliases inside the query match instead.
 */
export function createSearchIndex(documents: readonly SearchDocument[]): SearchIndex {
  const { indexedDocuments, terms, vocabulary } = indexDocuments(documents);
  const fallbackIndex = createFallbackIndex(terms);

  function findTypoMatches(words: readonly string[]): Match[] {
    const unknownWord = words.find((word) => filterByWord(indexedDocuments, word).length === 0);
    if (!unknownWord) {
      return [];
    }
    return findCorrections(vocabulary, unknownWord).flatMap((correction) =>
      findMatches(
        correction.documents,
        words.map((word) => (word === unknownWord ? correction.word : word)),
      ),
    );
  }

  function addFallbackMatches(matches: Match[], words: readonly string[]): Match[] {
    if (matches.some(({ rank }) => rank < RANK.fallback)) {
      return matches;
    }
    const fallbackIds = fallbackIndex.search(words.map(getStem));
    return [...matches, ...fallbackIds.map((id) => ({ id, rank: RANK.fallback }))];
  }

  return {
    search(query) {
      const words = splitIntoWords(query);
      if (words.length === 0) {
        return [];
      }
      const matches = findMatches(indexedDocuments, words);
      return sortIdsByRank(addFallbackMatches(matches.length > 0 ? matches : findTypoMatches(words), words));
    },
  };
}
