import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findCategory } from '../../domain/categories';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { useRetainedRecord } from '../common/useRetainedRecord';
import { FoodEditor } from './FoodEditor';

export function EditFoodScreen() {
  const { t } = useTranslation();
  const { getFoodName } = useLocale();
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const storedFood = useDiaryState(({ foodsById }) => foodsById.get(foodId));
  const food = useRetainedRecord(foodId, storedFood);
  // A food outlives its category when a damaged category list is recovered.
  const category = useDiaryState(({ categories }) => findCategory(categories, food?.categoryId));

  if (!food) {
    return <NotFoundScreen title={t('foods.editor.notFoundTitle')} />;
  }

  const initialDraft = {
    name: getFoodName(food),
    categoryId: category?.id ?? '',
    servingNote: food.servingNote ?? '',
  };
  return <FoodEditor key={food.id} food={food} initialDraft={initialDraft} />;
}
