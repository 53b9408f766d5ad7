import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, IconBadge, ListGroup, ListRow } from '../../design-system';
import { listCategoryFoods } from '../../domain/foods';
import { MAX_FOOD_NAME_LENGTH, validateFoodName } from '../../domain/foodValidation';
import { normalizeName } from '../../domain/names';
import type { Category, Food } from '../../domain/types';
import { listFoodNames } from '../../locales/displayNames';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

interface CreateFoodRowProps {
  category: Category;
  /** The non-blank search text. */
  name: string;
  onSelect: (food: Food) => void;
}

/** Offers to create the food `name`, or to restore an archived one. An available duplicate is already a search result. */
export function CreateFoodRow({ category, name, onSelect }: CreateFoodRowProps) {
  const { t } = useTranslation();
  const { getCategoryName, getFoodName } = useLocale();
  const { createFood, updateFood } = useDiaryActions();
  const foodsById = useDiaryState((state) => state.foodsById);
  const categoryFoods = useMemo(() => listCategoryFoods(foodsById, category.id), [foodsById, category.id]);
  const nameError = validateFoodName(name, categoryFoods, listFoodNames);

  if (nameError === null) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="plus" color={category.color} />}
          title={t('entries.sheet.createFood', { name: normalizeName(name) })}
          subtitle={t('entries.sheet.createFoodDetail', { category: getCategoryName(category) })}
          chevron={false}
          onPress={() => onSelect(createFood({ categoryId: category.id, name, servingNote: null }))}
        />
      </ListGroup>
    );
  }
  if (nameError.type !== 'duplicate') {
    return <FieldError message={t(`common.nameErrors.${nameError.type}`, { max: MAX_FOOD_NAME_LENGTH })} />;
  }

  const { existingFood } = nameError;
  return (
    existingFood.archived && (
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="archive-restore" color={category.color} />}
          title={t('entries.sheet.restoreFood', { name: getFoodName(existingFood) })}
          subtitle={t('entries.sheet.restoreFoodDetail')}
          chevron={false}
          onPress={() => {
            updateFood(existingFood.id, { archived: false });
            onSelect(existingFood);
          }}
        />
      </ListGroup>
    )
  );
}
