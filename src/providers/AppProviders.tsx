import type { ReactNode } from 'react';

import type { Services } from '../services/types';
import { AppThemeProvider } from './AppThemeProvider';
import { DiaryProvider } from './DiaryProvider';
import { LocaleProvider } from './LocaleProvider';
import { ServicesProvider } from './ServicesProvider';

/** Wraps the router, so that the error boundary is themed and translated and the store outlives a crash. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesProvider services={services}>
      <DiaryProvider>
        <LocaleProvider>
          <AppThemeProvider>{children}</AppThemeProvider>
        </LocaleProvider>
      </DiaryProvider>
    </ServicesProvider>
  );
}
