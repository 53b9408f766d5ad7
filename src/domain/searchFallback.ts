import { isConnector, isModifier } from './searchStopWords';

/** The name or one alias of a document. */
export interface Term {
  documentId: string;
  isName: boolean;
  stems: readonly string[];
}

interface IndexedTerm extends Term {
  /** `stems` without modifiers. */
  significantStems: readonly string[];
}

export interface FallbackIndex {
  /** Returns the ids of documents with a term that `queryStems` contains whole, best match first. */
  search(queryStems: readonly string[]): string[];
}

function groupTermsByStem(terms: readonly Term[]): Map<string, IndexedTerm[]> {
  const termsByStem = new Map<string, IndexedTerm[]>();
  for (const { documentId, isName, stems: allStems } of terms) {
    const stems = allStems.filter((stem) => !isConnector(stem));
    const significantStems = stems.filter((stem) => !isModifier(stem));
    const term = { documentId, isName, stems, significantStems };
    for (const stem of significantStems) {
      const stemTerms = termsByStem.get(stem) ?? [];
      termsByStem.set(stem, stemTerms);
      stemTerms.push(term);
    }
  }
  return termsByStem;
}

/** Orders the more specific term first: "fried rice" before "rice", and a name before an alias. */
function compareTerms(first: IndexedTerm, second: IndexedTerm): number {
  return (
    second.significantStems.length - first.significantStems.length ||
    second.stems.length - first.stems.length ||
    Number(second.isName) - Number(first.isName)
  );
}

/** Moves the best term for each stem to the front, so that every food of the query is near the top. */
function promoteBestTerms(sortedTerms: readonly IndexedTerm[]): IndexedTerm[] {
  const bestTerms = sortedTerms.filter((term) =>
    term.significantStems.some(
      (stem) => sortedTerms.find(({ significantStems }) => significantStems.includes(stem)) === term,
    ),
  );
  return [...bestTerms, ...sortedTerms];
}

/**
 * Builds an index that finds the foods named inside a longer query, such as salmon and rice in "grilled
 * salmon and rice". A word is significant unless it is a connector or a modifier.
 */
export function createFallbackIndex(terms: readonly Term[]): FallbackIndex {
  const termsByStem = groupTermsByStem(terms);

  function isInAnyName(stem: string): boolean {
    return termsByStem.get(stem)?.some(({ isName }) => isName) ?? false;
  }

  return {
    search(queryStems) {
      const distinctStems = [...new Set(queryStems)];
      const containedTerms = distinctStems
        .flatMap((stem) => termsByStem.get(stem) ?? [])
        .filter(({ stems }) => stems.every((stem) => distinctStems.includes(stem)));

      // A word of another name can change the food: black pudding is not a pudding.
      const matchedStems = new Set(containedTerms.flatMap((term) => term.significantStems));
      const conflictingStems = distinctStems.filter((stem) => !matchedStems.has(stem) && isInAnyName(stem));
      if (conflictingStems.length >= matchedStems.size) {
        return [];
      }
      return promoteBestTerms(containedTerms.sort(compareTerms)).map(({ documentId }) => documentId);
    },
  };
}
