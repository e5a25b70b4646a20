import surahs from '@/generated/quran/surahs.json';

import type { Language } from '../language';
import cyrillicNames from './cyrillicNames.json';

export interface Surah {
  number: number;
  nameAr: string;
  nameTr: string;
  ayahCount: number;
}

export const SURAHS: readonly Surah[] = surahs;

/** The surah with this number, or undefined outside 1 to 114. */
export function surahOf(number: number): Surah | undefined {
  return SURAHS[number - 1];
}

/** A surah's Arabic name in the letters of the language. */
export function surahName(number: number, language: Language): string {
  const cyrillic: Record<number, string> = cyrillicNames;
  return (language === 'ru' ? cyrillic[number] : surahOf(number)?.nameTr) ?? '';
}
