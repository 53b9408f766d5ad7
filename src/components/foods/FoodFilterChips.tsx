import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { Chip, HorizontalScroller, type IconName } from '../../design-system';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import type { FoodFilter } from './foodSections';

interface FoodFilterChipsProps {
  filter: FoodFilter;
  onChange: (filter: FoodFilter) => void;
}

export function FoodFilterChips({ filter, onChange }: FoodFilterChipsProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const categories = useDiaryState((state) => state.categories);

  function renderChip(key: string, label: string, option: FoodFilter, icon?: IconName) {
    return (
      <Chip
        key={key}
        role="radio"
        label={label}
        icon={icon}
        selected={shallow(filter, option)}
        onPress={() => onChange(option)}
      />
    );
  }

  return (
    <HorizontalScroller role="radiogroup" aria-label={t('foods.list.filter')}>
      {renderChip('all', t('foods.list.all'), { type: 'all' })}
      {renderChip('archived', t('foods.list.archived'), { type: 'archived' }, 'eye-off')}
      {categories.map((category) =>
        renderChip(category.id, getCategoryName(category), { type: 'category', categoryId: category.id }),
      )}
    </HorizontalScroller>
  );
}
