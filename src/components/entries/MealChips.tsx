import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../design-system';
import { MEALS, type Meal } from '../../domain/types';

interface MealChipsProps {
  value: Meal | null;
  onChange: (meal: Meal | null) => void;
  meals?: readonly Meal[];
  /** Adds a first chip with this label that stands for null. */
  nullLabel?: string;
}

/** Pressing the selected meal clears it. */
export function MealChips({ value, onChange, meals = MEALS, nullLabel }: MealChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup" aria-label={t('entries.sheet.meal')}>
      {nullLabel !== undefined && (
        <Chip role="radio" label={nullLabel} selected={value === null} onPress={() => onChange(null)} />
      )}
      {meals.map((meal) => (
        <Chip
          key={meal}
          role="radio"
          label={t(`common.meals.${meal}`)}
          selected={meal === value}
          onPress={() => onChange(meal === value ? null : meal)}
        />
      ))}
    </ChipGroup>
  );
}
