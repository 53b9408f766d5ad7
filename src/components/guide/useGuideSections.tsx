import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { SectionTitle } from '../../design-system';
import { listAvailableFoods } from '../../domain/foods';
import { sortCategoriesByShortfall } from '../../domain/foodSuggestions';
import type { Category } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import {
  createFoodRecord,
  listGuideCategories,
  listIdeaRecords,
  type GuideRecord,
} from '../../providers/guideRecords';
import { useLocale } from '../../providers/LocaleProvider';
import type { GuideSection } from './GuideList';
import { ServingSectionHeader } from './servings/ServingSectionHeader';
import type { GuideView } from './useGuideFilter';

/** Returns the categories that `view` lists, in order. Logging keeps the identity of the result. */
function useListedCategories(view: GuideView, selectedCategory: Category | undefined): Category[] {
  return useDiaryState(
    useShallow((state) => {
      if (selectedCategory) {
        return [selectedCategory];
      }
      return listGuideCategories(view === 'ideas' ? sortCategoriesByShortfall(state) : state.categories);
    }),
  );
}

/** Returns `searchResults` as one section, or the sections of `view` while there is no query. */
export function useGuideSections(
  view: GuideView,
  selectedCategory: Category | undefined,
  searchResults: readonly GuideRecord[] | null,
): GuideSection[] {
  const { t } = useTranslation();
  const { language, getCategoryName, sortFoodsByName } = useLocale();
  const foodsById = useDiaryState((state) => state.foodsById);
  const categories = useListedCategories(view, selectedCategory);

  const viewSections = useMemo(() => {
    function createServingSection(category: Category): GuideSection {
      const foods = sortFoodsByName(listAvailableFoods(foodsById, category.id));
      return {
        key: `servings:${category.id}`,
        header: (
          <ServingSectionHeader
            category={category}
            showsName={categories.length > 1}
            hasFoods={foods.length > 0}
          />
        ),
        data: foods.map((food) => createFoodRecord(food, category)),
      };
    }

    function createIdeaSection(category: Category): GuideSection {
      return {
        key: `ideas:${category.id}`,
        header: <SectionTitle>{t('guide.variety.ideas', { name: getCategoryName(category) })}</SectionTitle>,
        data: listIdeaRecords(category, language),
      };
    }

    return view === 'servings'
      ? categories.map(createServingSection)
      : categories.map(createIdeaSection).filter(({ data }) => data.length > 0);
  }, [view, categories, foodsById, language, getCategoryName, sortFoodsByName, t]);

  if (searchResults === null) {
    return viewSections;
  }
  const header = (
    <SectionTitle>{t('guide.search.resultCount', { count: searchResults.length })}</SectionTitle>
  );
  return searchResults.length > 0
    ? [{ key: 'results', header, data: searchResults, mixesCategories: true }]
    : [];
}
