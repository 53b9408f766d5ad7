import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../design-system';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  // A crash during launch leaves the splash screen in front.
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollScreen>
      <EmptyState
        icon="triangle-alert"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </ScrollScreen>
  );
}
