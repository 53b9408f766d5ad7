import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * Holds the unsaved edits of an editor page on top of `savedDraft`, so an unedited field keeps
 * following the store and the language. `validateDraft` returns null for each valid field.
 */
export function useEditorDraft<Draft extends object, Errors extends object>(
  savedDraft: Draft,
  validateDraft: (draft: Draft) => Errors,
) {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [status, setStatus] = useState<'editing' | 'rejected' | 'saved'>('editing');
  const draft: Draft = { ...savedDraft, ...edits };
  const hasChanges = !shallow(draft, savedDraft);
  const closeEditor = useDiscardConfirmation(hasChanges);
  // While the page slides away, a newly saved record would be reported as its own duplicate.
  const errors: Partial<Errors> = status === 'saved' ? {} : validateDraft(draft);

  return {
    draft,
    errors,
    hasChanges,
    /** True after a rejected save; a missing value is reported only from then on. */
    isRejected: status === 'rejected',
    closeEditor,
    updateDraft: (changes: Partial<Draft>) => setEdits((previous) => ({ ...previous, ...changes })),

    /** Runs `commit` and closes the editor when the draft is valid. */
    submitDraft(commit: () => void): void {
      const isValid = !Object.values(errors).some(Boolean);
      setStatus(isValid ? 'saved' : 'rejected');
      if (isValid) {
        closeEditor({ commit });
      }
    },
  };
}
