import { useNavigation, useRoute } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod/v3';

import { findCategory } from '../../domain/categories';
import { useDiaryState } from '../../providers/DiaryProvider';
import { listGuideCategories } from '../../providers/guideRecords';

export const GUIDE_VIEWS = ['servings', 'ideas'] as const;
export type GuideView = (typeof GUIDE_VIEWS)[number];

export interface GuideFilter {
  view: GuideView;
  /** Undefined, unknown or archived selects all categories. */
  categoryId?: string;
  query: string;
}

const DEFAULT_FILTER: GuideFilter = { view: 'servings', query: '' };

const paramsSchema = z.object({
  view: z.enum(GUIDE_VIEWS).optional().catch(undefined),
  categoryId: z.string().optional().catch(undefined),
});

/** Returns the filter that the route `params` request, or null when they hold no valid value. */
function parseLinkedFilter(params: object | undefined): GuideFilter | null {
  const { view, categoryId } = paramsSchema.parse(params ?? {});
  return view || categoryId ? { ...DEFAULT_FILTER, view: view ?? DEFAULT_FILTER.view, categoryId } : null;
}

/** Holds the view, the category and the query. A link with `view` or `categoryId` replaces all three. */
export function useGuideFilter() {
  const { params } = useRoute();
  const navigation = useNavigation<{ setParams(changes: Partial<GuideFilter>): void }>();
  const categories = useDiaryState((state) => state.categories);
  const [filter, setFilter] = useState(() => parseLinkedFilter(params) ?? DEFAULT_FILTER);
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    setFilter(parseLinkedFilter(params) ?? filter);
  }

  // The router reports no change for equal values, so applied ones are cleared to let a link repeat.
  useEffect(() => {
    if (parseLinkedFilter(params)) {
      navigation.setParams({ view: undefined, categoryId: undefined });
    }
  }, [params, navigation]);

  const updateFilter = useCallback(
    (changes: Partial<GuideFilter>) => setFilter((currentFilter) => ({ ...currentFilter, ...changes })),
    [],
  );

  return {
    view: filter.view,
    query: filter.query,
    selectedCategory: findCategory(listGuideCategories(categories), filter.categoryId),
    updateFilter,
  };
}
