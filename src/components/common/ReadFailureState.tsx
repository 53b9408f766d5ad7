import { useTranslation } from 'react-i18next';

import { EmptyState, useAnnouncement } from '../../design-system';
import type { ReadFailure } from '../../storage/documents';

export function ReadFailureState({ failure, onRetry }: { failure: ReadFailure; onRetry: () => void }) {
  const { t } = useTranslation();
  const title = t(`common.storage.${failure}Title`);
  useAnnouncement(title);
  return (
    <EmptyState
      icon="circle-alert"
      title={title}
      body={t(`common.storage.${failure}Body`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
