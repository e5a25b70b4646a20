import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import en from './locales/en/common.json';
import es from './locales/es/common.json';
import fr from './locales/fr/common.json';
import it from './locales/it/common.json';
import pt from './locales/pt/common.json';
import ru from './locales/ru/common.json';

const TEAL = '#0F766E';
const icon = (name: string) => `./generated/icons/${name}.png`;
const sounds = ['adhan_notification', 'beep']
  .map((name) => `./generated/clips/${name}.wav`)
  .filter(existsSync);

const config: ExpoConfig = {
  name: 'Prayer Guide',
  slug: 'prayer-guide',
  scheme: 'prayerguide',
  version: '1.0.0',
  // Neither system corrects the compass for landscape.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  // The reason that iOS shows when it asks for the location.
  locales: Object.fromEntries(
    Object.entries({ en, fr, es, ru, pt, it }).map(([language, { locationUse }]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: locationUse } },
    ]),
  ),
  ios: {
    bundleIdentifier: 'app.prayerguide',
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.prayerguide',
    adaptiveIcon: { foregroundImage: icon('adaptive'), backgroundColor: TEAL },
    // A backup would carry the location off the phone.
    allowBackup: false,
    permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'],
    // The template and the libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: icon('favicon') },
  plugins: [
    // First in the list runs last, after the notifications plugin has added its entitlement.
    './plugins/withLocalRemindersOnly',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 160,
        backgroundColor: '#F7F9F9',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
    ['expo-notifications', { icon: icon('notification'), color: TEAL, sounds }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.locationUse,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-audio', { recordAudioAndroid: false, microphonePermission: false }],
    ['expo-localization', { supportsRTL: false }],
  ],
  extra: { recitationHost: process.env.RECITATION_HOST },
};

export default config;
