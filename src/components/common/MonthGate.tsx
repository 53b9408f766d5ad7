import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../design-system';
import type { DateRange } from '../../domain/types';
import { useLoadedMonths } from '../../providers/useLoadedMonths';
import { ReadFailureState } from './ReadFailureState';

/** Renders `children` once every month of `range` has loaded, and the loading or error state until then. */
export function MonthGate({ range, children }: { range: DateRange; children: ReactNode }) {
  const { t } = useTranslation();
  const { loadStatus, retryLoad } = useLoadedMonths(range);
  if (loadStatus === 'ready') {
    return children;
  }
  if (loadStatus === 'loading') {
    return <LoadingState label={t('common.loading')} />;
  }
  return <ReadFailureState failure={loadStatus} onRetry={retryLoad} />;
}
