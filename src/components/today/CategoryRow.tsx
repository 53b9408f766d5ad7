import { router } from 'expo-router';
import { memo } from 'react';

import type { CategoryProgress } from '../../domain/dayProgress';
import { useDiaryStore } from '../../providers/DiaryProvider';
import { getSelectedDate } from '../../store/dateSlice';
import { openLogSheet } from '../common/openLogSheet';
import { ProgressRow } from '../common/ProgressRow';
import { useLogActions } from '../common/useLogActions';

/** Takes the fields of its progress as props, so that a tap re-renders only the row whose figures changed. */
export const CategoryRow = memo(function CategoryRow(progress: CategoryProgress) {
  const categoryId = progress.category.id;
  const store = useDiaryStore();
  const { addEntry } = useLogActions();

  function handleLongPress(): void {
    store.getState().refreshCurrentDate();
    openLogSheet({ categoryId, date: getSelectedDate(store.getState()) });
  }

  return (
    <ProgressRow
      progress={progress}
      onPress={() => router.navigate({ pathname: '/entries/[categoryId]', params: { categoryId } })}
      onAdd={() => addEntry({ categoryId })}
      onLongPressAdd={handleLongPress}
    />
  );
});
