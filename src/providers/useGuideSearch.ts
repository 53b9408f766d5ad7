import { useMemo } from 'react';

import { useDiaryState } from './DiaryProvider';
import { listGuideRecords, type GuideRecord } from './guideRecords';
import { getGuideSearchIndex } from './guideSearchIndex';
import { useLocale } from './LocaleProvider';

interface GuideSearch {
  /** Best match first; null for a blank query. */
  results: GuideRecord[] | null;
  /** Builds the index ahead of the first keystroke. Call it when the search field gains focus. */
  prepareIndex: () => void;
}

export function useGuideSearch(query: string): GuideSearch {
  const categories = useDiaryState((state) => state.categories);
  const foodsById = useDiaryState((state) => state.foodsById);
  const locale = useLocale();

  // The records keep their identity between queries, so a row that stays in the results does not re-render.
  const recordsById = useMemo(
    () =>
      new Map(listGuideRecords(categories, foodsById, locale.language).map((record) => [record.id, record])),
    [categories, foodsById, locale],
  );

  const results = useMemo(() => {
    if (query.trim() === '') {
      return null;
    }
    return getGuideSearchIndex(categories, foodsById, locale)
      .search(query)
      .flatMap((recordId) => recordsById.get(recordId) ?? []);
  }, [query, categories, foodsById, locale, recordsById]);

  return { results, prepareIndex: () => void getGuideSearchIndex(categories, foodsById, locale) };
}
