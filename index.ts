import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/services';

registerRootComponent(createApp(createDeviceServices('stillvow')).App);
