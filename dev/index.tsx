import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApp } from '@/createApp';
import { DevPanel } from './DevPanel';
import { createDevServices } from './devServices';

const services = createDevServices();
const { App, stores } = createApp(services);

function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <App />
      <DevPanel runtime={{ services, stores }} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
