import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findCategory } from '../../domain/categories';
import { useDiaryState } from '../../providers/DiaryProvider';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { useRetainedRecord } from '../common/useRetainedRecord';
import { CategoryEditor } from './CategoryEditor';

export function EditCategoryScreen() {
  const { t } = useTranslation();
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const storedCategory = useDiaryState(({ categories }) => findCategory(categories, categoryId));
  const category = useRetainedRecord(categoryId, storedCategory);

  return category ? (
    <CategoryEditor key={category.id} category={category} />
  ) : (
    <NotFoundScreen title={t('categories.editor.notFoundTitle')} />
  );
}
