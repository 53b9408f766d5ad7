import { useTranslation } from 'react-i18next';

import type { TargetSetting } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

/** Returns a formatter of "3 a day", "4 a week" or "No target". */
export function useTargetText(): (setting: TargetSetting) => string {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();

  return ({ period, target }) =>
    target === 0
      ? t('categories.target.none')
      : t(`categories.target.${period}`, { amount: formatNumber(target) });
}
