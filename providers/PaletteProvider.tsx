import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { PALETTES } from '@/constants/palette';
import { useRecord } from '@/hooks/useRecord';
import { requiredContext } from '@/lib/requiredContext';
import { preferencesRecord } from '@/src/core/application/preferences';

type Scheme = keyof typeof PALETTES;

const [SchemeContext, useScheme] = requiredContext<Scheme>('PaletteProvider');
export { useScheme };

export const usePalette = () => PALETTES[useScheme()];

/** Gives the colour classes their values. A modal needs its own, as on web it leaves the tree. */
export function PaletteScope({ children }: PropsWithChildren) {
  const palette = usePalette();
  const colours = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1" style={colours}>
      {children}
    </View>
  );
}

export function PaletteProvider({ children }: PropsWithChildren) {
  const [{ theme }] = useRecord(preferencesRecord);
  return <Themed theme={theme}>{children}</Themed>;
}

export function Themed({ theme, children }: PropsWithChildren<{ theme: Scheme | 'system' }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaletteScope>{children}</PaletteScope>
    </SchemeContext>
  );
}
