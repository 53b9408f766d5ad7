import { useNavigation, usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { navigateBack } from './navigateBack';

export interface CloseEditorOptions {
  /** Runs before the editor closes. */
  commit?: () => void;
  /** Defaults to going back one page. */
  navigate?: () => void;
}

/**
 * Asks before the editor is left while `hasChanges` is true. Returns a function that leaves without
 * asking, for a save or a delete. Only its first call has an effect, so a double tap commits once.
 */
export function useDiscardConfirmation(hasChanges: boolean): (options?: CloseEditorOptions) => void {
  const { t } = useTranslation();
  const { showConfirmation } = useServices();
  const navigation = useNavigation();
  // usePreventRemove requires its flag to turn false along with `repeat` or `disablePrevention`.
  const [isClosing, setIsClosing] = useState(false);
  // Refs, because a second tap can arrive before the next render.
  const hasClosedRef = useRef(false);
  const isConfirmingRef = useRef(false);

  function markClosed(): void {
    hasClosedRef.current = true;
    setIsClosing(true);
  }

  const disablePrevention = usePreventRemove(hasChanges && !isClosing, async ({ repeat }) => {
    if (isConfirmingRef.current) {
      return;
    }
    isConfirmingRef.current = true;
    const isConfirmed = await showConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    isConfirmingRef.current = false;
    if (isConfirmed && !hasClosedRef.current) {
      markClosed();
      repeat();
    }
  });

  return function closeEditor({ commit, navigate = navigateBack } = {}) {
    if (hasClosedRef.current) {
      return;
    }
    commit?.();
    markClosed();
    disablePrevention();
    // The user may have left while an asynchronous delete was running.
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
