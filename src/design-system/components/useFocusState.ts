import { useState } from 'react';

import type { InputProps } from './BaseTextInput';

type FocusHandlers = Pick<InputProps, 'onFocus' | 'onBlur'>;

/** Tracks the focus of the input that receives `focusHandlers`, which also call `onFocus` and `onBlur`. */
export function useFocusState({ onFocus, onBlur }: FocusHandlers) {
  const [isFocused, setIsFocused] = useState(false);
  const focusHandlers: FocusHandlers = {
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return { isFocused, focusHandlers };
}
