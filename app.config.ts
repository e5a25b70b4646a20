import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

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
  },
  web: { output: 'single', favicon: icon('favicon') },
  plugins: [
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
