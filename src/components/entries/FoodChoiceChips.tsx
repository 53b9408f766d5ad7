import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, SectionTitle } from '../../design-system';
import type { Category, Food } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { useFrequentFoods } from '../common/useFrequentFoods';

interface FoodChoiceChipsProps {
  category: Category;
  selectedFood: Food | undefined;
  onSelect: (food: Food) => void;
}

/** The frequent foods of `category`, preceded by `selectedFood` when it is not one of them. */
export function FoodChoiceChips({ category, selectedFood, onSelect }: FoodChoiceChipsProps) {
  const { t } = useTranslation();
  const { getFoodName } = useLocale();
  const frequentFoods = useFrequentFoods(category);
  const isSelectionListed = !selectedFood || frequentFoods.some((food) => food.id === selectedFood.id);
  const foods = isSelectionListed ? frequentFoods : [selectedFood, ...frequentFoods];

  return (
    foods.length > 0 && (
      <>
        <SectionTitle>{t('entries.sheet.frequentFoods')}</SectionTitle>
        <ChipGroup>
          {foods.map((food) => (
            <Chip
              key={food.id}
              label={getFoodName(food)}
              selected={food.id === selectedFood?.id}
              onPress={() => onSelect(food)}
            />
          ))}
        </ChipGroup>
      </>
    )
  );
}
