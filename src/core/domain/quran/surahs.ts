import surahs from '@/generated/quran/surahs.json';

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
