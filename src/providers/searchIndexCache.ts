import { createSearchIndex, type SearchDocument, type SearchIndex } from '../domain/search';
import type { FoodsById } from '../domain/types';

/** Returns a function that calls `listDocuments` and builds an index only when `foodsById` or `cacheKey` changes. */
export function createSearchIndexCache() {
  const cachedIndexes = new WeakMap<FoodsById, { cacheKey: string; searchIndex: SearchIndex }>();

  return function getCachedIndex(
    foodsById: FoodsById,
    cacheKey: string,
    listDocuments: () => SearchDocument[],
  ): SearchIndex {
    const cached = cachedIndexes.get(foodsById);
    if (cached?.cacheKey === cacheKey) {
      return cached.searchIndex;
    }
    const searchIndex = createSearchIndex(listDocuments());
    cachedIndexes.set(foodsById, { cacheKey, searchIndex });
    return searchIndex;
  };
}
