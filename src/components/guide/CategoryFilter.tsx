import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Chip, HorizontalScroller, spacing } from '../../design-system';
import { useDiaryState } from '../../providers/DiaryProvider';
import { listGuideCategories } from '../../providers/guideRecords';
import { useLocale } from '../../providers/LocaleProvider';

/** The part of the preceding chips that stays visible beside the selected one. */
const LEADING_INSET = spacing[10] * 2;

interface CategoryFilterProps {
  /** Undefined selects all categories. */
  categoryId: string | undefined;
  onChange: (categoryId: string | undefined) => void;
}

/** Scrolls the selected chip into view, since a link can select any category. */
export function CategoryFilter({ categoryId, onChange }: CategoryFilterProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const categories = useDiaryState((state) => state.categories);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetsByCategoryId, setOffsetsByCategoryId] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByCategoryId[categoryId ?? ''] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - LEADING_INSET, 0) });
  }, [selectedOffset]);

  return (
    <HorizontalScroller ref={scrollRef} role="radiogroup" aria-label={t('guide.filter.label')}>
      <Chip
        role="radio"
        label={t('guide.filter.all')}
        selected={categoryId === undefined}
        onPress={() => onChange(undefined)}
      />
      {listGuideCategories(categories).map((category) => (
        <Chip
          key={category.id}
          role="radio"
          label={getCategoryName(category)}
          selected={category.id === categoryId}
          onPress={() => onChange(category.id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByCategoryId((offsets) => ({ ...offsets, [category.id]: layout.x }))
          }
        />
      ))}
    </HorizontalScroller>
  );
}
