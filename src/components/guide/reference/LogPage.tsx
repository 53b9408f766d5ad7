import type { ReactNode } from 'react';

import { Button, type Action } from '../../../design-system';
import { UndoPage } from '../../common/UndoPage';
import { LoggingUnavailableNotice } from '../LoggingUnavailableNotice';
import { useCurrentMonthStatus } from '../useCurrentDateLogging';

interface LogPageProps {
  header: ReactNode;
  logAction: Action & { disabled?: boolean };
  children: ReactNode;
}

/** A page whose main button logs. */
export function LogPage({ header, logAction, children }: LogPageProps) {
  const canLog = useCurrentMonthStatus().loadStatus === 'ready';

  return (
    <UndoPage
      header={header}
      footer={<Button icon="plus" {...logAction} disabled={logAction.disabled || !canLog} />}
    >
      <LoggingUnavailableNotice />
      {children}
    </UndoPage>
  );
}
