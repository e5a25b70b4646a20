import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';

import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { useRecord } from '@/hooks/useRecord';
import { useStorageNotices } from '@/hooks/useStorageNotices';
import { useReducedMotion } from '@/providers/DeviceProvider';
import { usePalette, useScheme } from '@/providers/PaletteProvider';
import { preferencesRecord } from '@/src/core/application/preferences';

import { ScreenFailure } from './ScreenFailure';

// Nothing but the place search opens before the disclaimer is acknowledged, by a link either.
const PAGES = [
  '(tabs)',
  'qibla',
  'month',
  'mosque',
  'player',
  'wudu',
  'practice',
  'article/[topic]',
  'surah/[number]',
  'bookmarks',
  'settings/times',
  'settings/reminders',
  'settings/downloads',
  'settings/about',
];

export function AppStack() {
  const scheme = useScheme();
  const { page } = usePalette();
  const reducedMotion = useReducedMotion();
  const onboarded = useRecord(preferencesRecord)[0].disclaimerAcceptedAt !== null;
  useStorageNotices();
  // The providers above draw nothing until the stored data and the strings are in.
  useEffect(() => hideSplash(), []);

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [scheme, page]);

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
        unstable_screenErrorBoundary={ScreenFailure}
      >
        <Stack.Protected guard={onboarded}>
          {PAGES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="place" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
      <ToastOutlet />
    </ThemeProvider>
  );
}
