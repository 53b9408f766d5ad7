import { useTranslation } from 'react-i18next';

import { StepperCard } from '../../design-system';
import { SERVINGS_RANGE } from '../../domain/entries';
import type { Category, Food } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

interface ServingsStepperProps {
  category: Category;
  food: Food | undefined;
  value: number;
  onChange: (servings: number) => void;
}

/** The caption says what one serving of `food` is, or of `category` when the food has no such text. */
export function ServingsStepper({ category, food, value, onChange }: ServingsStepperProps) {
  const { t } = useTranslation();
  const { formatNumber, formatServingAmount, getDefaultPortion, getFoodPortion } = useLocale();
  const foodPortion = food && getFoodPortion(food);
  const portion = foodPortion?.servingLine
    ? `${foodPortion.measure} (${formatServingAmount(foodPortion.servingLine)})`
    : (foodPortion?.measure ?? getDefaultPortion(category));

  return (
    <StepperCard
      {...SERVINGS_RANGE}
      value={value}
      valueText={formatNumber(value)}
      unit={t('entries.sheet.unit', { count: value })}
      caption={portion ? t('common.oneServingIs', { portion }) : undefined}
      decrementLabel={t('entries.sheet.decrement')}
      incrementLabel={t('entries.sheet.increment')}
      onChange={onChange}
    />
  );
}
