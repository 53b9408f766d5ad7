import { useTranslation } from 'react-i18next';

import { Callout } from '../../design-system';
import type { Category } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

/** Explains where an entry of a hidden category appears. Renders nothing for an active category. */
export function HiddenCategoryNotice({ category }: { category: Category }) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();

  if (category.active) {
    return null;
  }
  return <Callout icon="eye-off" message={t('guide.category.hidden', { name: getCategoryName(category) })} />;
}
