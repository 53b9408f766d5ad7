import { usePreventRemove } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { navigateBack } from './navigateBack';

/**
 * Asks before the editor is left while `hasChanges` is true. Returns a function that goes back
 * without asking, for use after a save or a delete.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { showConfirmation } = useServices();

  const disablePrevention = usePreventRemove(hasChanges, async ({ repeat }) => {
    const isConfirmed = await showConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (isConfirmed) {
      repeat();
    }
  });

  return function closeEditor() {
    disablePrevention();
    navigateBack();
  };
}
