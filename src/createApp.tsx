import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { FONT_SOURCES } from './components/fonts';
import type { Services } from './services/services';
import { startApp } from './state/startApp';
import { AppRuntimeContext } from './state/storeHooks';
import { createStores, type Stores } from './state/stores';

const routes = require.context('./app', true, /\.tsx$/);

/** Builds the stores from `services`, starts loading, and returns the root component. */
export function createApp(services: Services): { App: ComponentType; stores: Stores } {
  const runtime = { services, stores: createStores(services) };
  void preventAutoHideAsync();
  // StartupGate waits for this load, and handles its failure.
  loadFonts(FONT_SOURCES).catch(() => undefined);
  void startApp(runtime.stores);

  function App(): ReactElement {
    return (
      <AppRuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </AppRuntimeContext>
    );
  }

  return { App, stores: runtime.stores };
}
