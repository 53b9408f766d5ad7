import { useLocalSearchParams } from 'expo-router';

import { findCategory } from '../../domain/categories';
import { normalizeName } from '../../domain/names';
import { useDiaryState } from '../../providers/DiaryProvider';
import { FoodEditor } from './FoodEditor';

/** A repeated query parameter arrives as an array. */
function getFirstValue(param: string | string[] | undefined): string {
  return (Array.isArray(param) ? param[0] : param) ?? '';
}

/** The optional `name` and `categoryId` params prefill the editor; an unknown or archived category is ignored. */
export function NewFoodScreen() {
  const params = useLocalSearchParams();
  const category = useDiaryState(({ categories }) =>
    findCategory(categories, getFirstValue(params.categoryId)),
  );
  const initialDraft = {
    name: normalizeName(getFirstValue(params.name)),
    categoryId: category && !category.archived ? category.id : '',
    servingNote: '',
  };

  return <FoodEditor initialDraft={initialDraft} />;
}
