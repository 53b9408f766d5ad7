import { useEffect } from 'react';

import { useDiaryStore } from './DiaryProvider';
import { useServices } from './ServicesProvider';

const UNDO_TIMEOUT_MS = 5_000;
const SCREEN_READER_UNDO_TIMEOUT_MS = 20_000;

/** Clears the undo stack after a timeout that restarts with each action or Undo. Call it once, at the root. */
export function useUndoTimer(): void {
  const store = useDiaryStore();
  const { isScreenReaderEnabled } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    async function restartTimer(): Promise<void> {
      const timeoutMs = (await isScreenReaderEnabled()) ? SCREEN_READER_UNDO_TIMEOUT_MS : UNDO_TIMEOUT_MS;
      const { undoStack, isUndoTimerPaused, clearUndoStack } = store.getState();
      clearTimeout(timeoutId);
      if (undoStack.length > 0 && !isUndoTimerPaused) {
        timeoutId = setTimeout(clearUndoStack, timeoutMs);
      }
    }

    const unsubscribe = store.subscribe((state, previous) => {
      if (state.undoStack !== previous.undoStack || state.isUndoTimerPaused !== previous.isUndoTimerPaused) {
        clearTimeout(timeoutId);
        void restartTimer();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [store, isScreenReaderEnabled]);
}
