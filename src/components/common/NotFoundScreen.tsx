import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../design-system';
import { useOpenCurrentDate } from '../../providers/useOpenCurrentDate';

/** The page for an unknown route or id. `title` and `body` default to a general message. */
export function NotFoundScreen({ title, body }: { title?: string; body?: string }) {
  const { t } = useTranslation();
  const openCurrentDate = useOpenCurrentDate();

  return (
    <ScrollScreen>
      <EmptyState
        title={title ?? t('common.notFound.title')}
        body={body ?? t('common.notFound.body')}
        action={{ label: t('common.goToToday'), onPress: openCurrentDate }}
      />
    </ScrollScreen>
  );
}
