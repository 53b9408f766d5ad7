import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../../design-system';
import type { DateRange } from '../../domain/types';
import { useLoadedMonths } from '../../providers/useLoadedMonths';
import { ReadFailureState } from './ReadFailureState';

interface MonthGateProps {
  range: DateRange;
  /** Shown under the loading and error states, for a way out where no header offers one. */
  stateFooter?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once every month of `range` has loaded, and the loading or error state until then. */
export function MonthGate({ range, stateFooter, children }: MonthGateProps) {
  const { t } = useTranslation();
  const { loadStatus, retryLoad } = useLoadedMonths(range);
  if (loadStatus === 'ready') {
    return children;
  }
  return (
    <>
      {loadStatus === 'loading' ? (
        <LoadingState label={t('common.loading')} />
      ) : (
        <ReadFailureState failure={loadStatus} onRetry={retryLoad} />
      )}
      {stateFooter}
    </>
  );
}
