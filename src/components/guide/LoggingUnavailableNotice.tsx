import { useTranslation } from 'react-i18next';

import { Callout } from '../../design-system';
import { useCurrentMonthStatus } from './useCurrentDateLogging';

/** Renders nothing unless the current month has failed to load. */
export function LoggingUnavailableNotice() {
  const { t } = useTranslation();
  const { loadStatus, retryLoad } = useCurrentMonthStatus();

  if (loadStatus === 'ready' || loadStatus === 'loading') {
    return null;
  }
  return (
    <Callout
      tone="error"
      message={t('guide.loggingUnavailable')}
      action={{ label: t('common.retry'), onPress: retryLoad }}
      actionPosition="below"
    />
  );
}
