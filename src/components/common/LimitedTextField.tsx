import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../design-system';
import { getNameLength } from '../../domain/names';

interface LimitedTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'counter' | 'maxLength'> {
  value: string;
  lengthLimit: number;
  /** Shows the character count only once `value` exceeds `lengthLimit`. */
  hidesCounter?: boolean;
}

/** Reports text over `lengthLimit` instead of truncating it, as the input's own `maxLength` would. */
export function LimitedTextField({ lengthLimit, hidesCounter, error, ...fieldProps }: LimitedTextFieldProps) {
  const { t } = useTranslation();
  const length = getNameLength(fieldProps.value);
  const isTooLong = length > lengthLimit;

  return (
    <TextField
      enterKeyHint="done"
      counter={hidesCounter && !isTooLong ? undefined : `${length} / ${lengthLimit}`}
      error={isTooLong ? t('common.nameErrors.tooLong', { max: lengthLimit }) : error}
      {...fieldProps}
    />
  );
}
