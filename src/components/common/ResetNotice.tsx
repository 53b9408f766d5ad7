import { useTranslation } from 'react-i18next';

import { ListRow, useAnnouncement } from '../../design-system';

/** Replaces an editor's reset row while the original values are in the draft but not saved. */
export function ResetNotice() {
  const { t } = useTranslation();
  const title = t('categories.editor.resetTitle');
  const subtitle = t('categories.editor.resetPending');
  useAnnouncement(`${title}. ${subtitle}`);
  return <ListRow icon="circle-check" title={title} subtitle={subtitle} />;
}
