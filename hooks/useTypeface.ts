import { useFonts, type FontSource } from 'expo-font';

/** Loads a font on first need. True once text can be measured, with it or without. */
export function useTypeface(font: Record<string, FontSource>) {
  const [loaded, error] = useFonts(font);
  return loaded || error !== null;
}
