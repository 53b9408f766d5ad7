import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Category } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { CategoryContents } from '../../store/categoryDeletion';

export type DeletionState =
  | { status: 'idle' | 'busy' | 'readFailed' | 'writeFailed' }
  /** The category has entries; `contentsText` counts them and its foods. */
  | { status: 'choosing'; contentsText: string };

export type CategoryDeletion = ReturnType<typeof useCategoryDeletion>;

/** Counts the contents of a category, offers to archive one that has entries, confirms, and deletes. */
export function useCategoryDeletion(onDeleted: (categoryId: string) => void) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const { showConfirmation } = useServices();
  const { countCategoryContents, deleteCategory } = useDiaryActions();
  const [state, setState] = useState<DeletionState>({ status: 'idle' });
  const isRunningRef = useRef(false);

  /** Runs one `step` at a time and enters the state that it returns. */
  async function runStep(step: () => Promise<DeletionState>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState(await step());
    isRunningRef.current = false;
  }

  function formatContents({ entryCount, foodCount }: CategoryContents): string {
    const entries = entryCount > 0 ? t('categories.deletion.entries', { count: entryCount }) : '';
    const foods = foodCount > 0 ? t('categories.deletion.foods', { count: foodCount }) : '';
    return entries && foods ? t('categories.deletion.entriesAndFoods', { entries, foods }) : entries || foods;
  }

  async function confirmAndDelete(category: Category, contents: string): Promise<DeletionState> {
    const isConfirmed = await showConfirmation({
      title: t('categories.deletion.confirmTitle', { name: getCategoryName(category) }),
      message: contents
        ? t('categories.deletion.confirmContents', { contents })
        : t('categories.deletion.confirmEmpty'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) {
      return { status: 'idle' };
    }
    setState({ status: 'busy' });
    try {
      await deleteCategory(category.id);
    } catch {
      return { status: 'writeFailed' };
    }
    onDeleted(category.id);
    return { status: 'busy' };
  }

  async function countAndContinue(category: Category): Promise<DeletionState> {
    // The choices would not fit above the keyboard on a small phone.
    Keyboard.dismiss();
    setState({ status: 'busy' });
    const contents = await countCategoryContents(category.id).catch(() => null);
    if (!contents) {
      return { status: 'readFailed' };
    }
    const contentsText = formatContents(contents);
    return contents.entryCount > 0
      ? { status: 'choosing', contentsText }
      : confirmAndDelete(category, contentsText);
  }

  return {
    state,
    startDeletion: (category: Category) => void runStep(() => countAndContinue(category)),
    deleteWithEntries: (category: Category, contentsText: string) =>
      void runStep(() => confirmAndDelete(category, contentsText)),
    cancelDeletion: () => setState({ status: 'idle' }),
  };
}
