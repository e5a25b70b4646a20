import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';

import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { useStorageNotices } from '@/hooks/useStorageNotices';
import { useReducedMotion } from '@/providers/DeviceProvider';
import { usePalette, useScheme } from '@/providers/PaletteProvider';

import { ScreenFailure } from './ScreenFailure';

export function AppStack() {
  const scheme = useScheme();
  const { page } = usePalette();
  const reducedMotion = useReducedMotion();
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
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="place" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
      <ToastOutlet />
    </ThemeProvider>
  );
}
