import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HorizontalScroller, ListGroup, SectionTitle } from '../../../design-system';
import { getWeekRange } from '../../../domain/dates';
import type { Category } from '../../../domain/types';
import { getWeekVariety } from '../../../domain/variety';
import { useDiary } from '../../../providers/DiaryProvider';
import { useLocale } from '../../../providers/LocaleProvider';
import { UnnamedServingsRow } from '../../common/UnnamedServingsRow';
import { EmptyCategoryCard } from '../EmptyCategoryCard';
import { SuggestionCard } from './SuggestionCard';
import { useFoodSuggestions } from './useFoodSuggestions';
import { VarietyCard } from './VarietyCard';

/** The part of the ideas view that comes from the user's entries. */
export function VarietyOverview({ selectedCategory }: { selectedCategory?: Category }) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const diary = useDiary();
  const variety = useMemo(() => getWeekVariety(diary, diary.currentDate), [diary]);
  const suggestions = useFoodSuggestions(selectedCategory?.id);

  return (
    <>
      <VarietyCard variety={variety} selectedCategory={selectedCategory} />
      {variety.entriesWithoutFood.length > 0 && (
        <ListGroup>
          <UnnamedServingsRow
            entriesWithoutFood={variety.entriesWithoutFood}
            range={getWeekRange(diary.currentDate)}
          />
        </ListGroup>
      )}
      {suggestions.length > 0 && (
        <>
          <SectionTitle>{t('guide.variety.suggestions')}</SectionTitle>
          <HorizontalScroller key={selectedCategory?.id} testID="food-suggestions">
            {suggestions.map((suggestion) => (
              <SuggestionCard
                key={suggestion.food.id}
                {...suggestion}
                isLoggedThisWeek={variety.categoryIdsByFoodId.has(suggestion.food.id)}
              />
            ))}
          </HorizontalScroller>
        </>
      )}
      {suggestions.length === 0 && selectedCategory && !selectedCategory.builtIn && (
        <EmptyCategoryCard
          categoryId={selectedCategory.id}
          title={t('guide.variety.noIdeasTitle', { name: getCategoryName(selectedCategory) })}
          body={t('guide.variety.noIdeasBody')}
        />
      )}
    </>
  );
}
