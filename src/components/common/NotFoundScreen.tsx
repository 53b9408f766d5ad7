import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../design-system';
import { useDiaryActions } from '../../providers/DiaryProvider';

/** The page for an unknown route or id. `title` and `body` default to a general message. */
export function NotFoundScreen({ title, body }: { title?: string; body?: string }) {
  const { t } = useTranslation();
  const { selectCurrentDate } = useDiaryActions();

  function openToday(): void {
    selectCurrentDate();
    router.dismissTo('/');
  }

  return (
    <ScrollScreen>
      <EmptyState
        title={title ?? t('common.notFound.title')}
        body={body ?? t('common.notFound.body')}
        action={{ label: t('common.goToToday'), onPress: openToday }}
      />
    </ScrollScreen>
  );
}
