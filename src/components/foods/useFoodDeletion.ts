import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Food } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';

export type FoodDeletion = ReturnType<typeof useFoodDeletion>;

/** Confirms, then deletes a custom food, or archives it when an entry names it. */
export function useFoodDeletion(onRemoved: (foodId: string) => void) {
  const { t } = useTranslation();
  const { getFoodName } = useLocale();
  const { showConfirmation } = useServices();
  const { removeFood } = useDiaryActions();
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed' | 'stillReferenced'>('idle');
  const isRunningRef = useRef(false);

  async function confirmAndRemove(food: Food): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('foods.deletion.confirmTitle', { name: getFoodName(food) }),
      message: t('foods.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      setStatus('busy');
      await removeFood(food.id).then(
        (result) =>
          result === 'archived' && food.archived ? setStatus('stillReferenced') : onRemoved(food.id),
        () => setStatus('failed'),
      );
    }
  }

  return {
    status,
    async startDeletion(food: Food): Promise<void> {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        await confirmAndRemove(food);
        isRunningRef.current = false;
      }
    },
  };
}
