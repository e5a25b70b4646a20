import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

const SLOW_MS = 300;

/** The text is usually there within a frame or two, and a spinner that flashes only delays it. */
export function SlowReadSpinner() {
  const t = useT();
  const palette = usePalette();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="flex-1 justify-center">
      {slow && <ActivityIndicator aria-label={t('quran.reader.loading')} color={palette.accent} />}
    </View>
  );
}
