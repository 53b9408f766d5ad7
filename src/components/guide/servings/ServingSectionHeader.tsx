import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../design-system';
import type { Category } from '../../../domain/types';
import { useLocale } from '../../../providers/LocaleProvider';
import { EmptyCategoryCard } from '../EmptyCategoryCard';
import { HiddenCategoryNotice } from '../HiddenCategoryNotice';
import { HandMeasureCard } from './HandMeasureCard';

interface ServingSectionHeaderProps {
  category: Category;
  showsName: boolean;
  hasFoods: boolean;
}

export function ServingSectionHeader({ category, showsName, hasFoods }: ServingSectionHeaderProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();

  return (
    <>
      {showsName && <SectionTitle>{getCategoryName(category)}</SectionTitle>}
      <HandMeasureCard category={category} />
      <HiddenCategoryNotice category={category} />
      {!hasFoods && (
        <EmptyCategoryCard
          categoryId={category.id}
          title={t('guide.category.noFoodsTitle')}
          body={t('guide.category.noFoodsBody')}
        />
      )}
    </>
  );
}
