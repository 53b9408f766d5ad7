import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from './providers/AppProviders';
import type { Services } from './services/types';

/** The composition root of both entry points. */
export function registerApp(services: Services): void {
  const routes = require.context('./app');

  function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  // RootLayout hides the splash screen once the fonts and the diary have loaded.
  void preventAutoHideAsync();
  registerRootComponent(App);
}
