import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { useFonts } from 'expo-font';

export const ARABIC_FONT = 'AmiriQuran';

/** Loads the Arabic face on first need. True once text can be measured, with it or without. */
export function useArabicFont() {
  const [loaded, error] = useFonts({ [ARABIC_FONT]: AmiriQuran_400Regular });
  return loaded || error !== null;
}
