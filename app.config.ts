// Lets this file import the theme, which is TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { PALETTES } from './src/components/theme';

/** `repositoryRoot` is the path from the Expo project root to this file's directory. */
export function createExpoConfig(repositoryRoot: string): ExpoConfig {
  const imageDirectory = `${repositoryRoot}/assets/images`;
  return {
    name: 'Stillvow',
    slug: 'stillvow',
    scheme: 'stillvow',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${imageDirectory}/icon.png`,
    ios: { bundleIdentifier: 'app.stillvow', buildNumber: '2', supportsTablet: true },
    android: {
      package: 'app.stillvow',
      versionCode: 2,
      // The default copies the app's storage to Google Drive.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-foreground.png`,
        monochromeImage: `${imageDirectory}/adaptive-monochrome.png`,
        backgroundColor: PALETTES.light.brand,
      },
      permissions: ['android.permission.WAKE_LOCK'],
      // Never add DETECT_SCREEN_CAPTURE here: expo-screen-capture crashes at start-up without it.
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
      ],
    },
    web: { output: 'single', favicon: `${imageDirectory}/favicon.png` },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-light.png`,
          imageWidth: 160,
          backgroundColor: PALETTES.light.page,
          dark: { image: `${imageDirectory}/splash-dark.png`, backgroundColor: PALETTES.dark.page },
        },
      ],
      [
        'expo-audio',
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Stillvow uses Face ID for Lock on open.' },
      ],
      `${repositoryRoot}/plugins/withStorageCap.js`,
      `${repositoryRoot}/plugins/withLeftToRightLayout.js`,
    ],
  };
}

export default createExpoConfig('.');
