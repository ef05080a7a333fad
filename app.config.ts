import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';
import { version } from './package.json';

const ACCENT = '#1677ff';
const APP_ID = 'app.portcall.checker';

/** The configuration as seen from an Expo root. `root` leads from there to this folder. */
export function portcallConfig(root: string): ExpoConfig {
  const asset = (name: string) => join(root, 'assets', name);
  return {
    name: 'Portcall',
    slug: 'portcall',
    version,
    icon: asset('icon.png'),
    userInterfaceStyle: 'automatic',
    updates: { enabled: false },
    locales: { de: asset('ios-de.json') },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Portcall connects to the addresses that you choose, to show which devices and services answer. Results stay on this phone.',
        RCTAsyncStorageExcludeFromBackup: true,
        ITSAppUsesNonExemptEncryption: false,
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        monochromeImage: asset('adaptive-icon.png'),
        backgroundColor: ACCENT,
      },
      permissions: ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'VIBRATE'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.CHANGE_NETWORK_STATE',
      ],
    },
    plugins: [
      ['expo-splash-screen', { image: asset('splash.png'), imageWidth: 200, backgroundColor: ACCENT }],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      `${root}/plugins/withoutBackups.js`,
    ],
  };
}

export default portcallConfig('.');
