export const SHORT_SURAHS = [103, 108, 109, 112, 113, 114] as const;
export type ShortSurah = (typeof SHORT_SURAHS)[number];
export type PrayerSurah = 1 | ShortSurah;

const AYAH_COUNTS: Record<PrayerSurah, number> = {
  1: 7,
  103: 3,
  108: 3,
  109: 6,
  112: 4,
  113: 5,
  114: 6,
};

export type AyahRef = `${number}:${number}`;

export type Supplication =
  | 'iqama'
  | 'takbir'
  | 'opening'
  | 'taawwudh'
  | 'amin'
  | 'ruku'
  | 'tasmi'
  | 'tahmid'
  | 'qunut'
  | 'sujood'
  | 'jalsa'
  | 'tashahhud'
  | 'salawat'
  | 'tasleem'
  | 'wudu_bismillah'
  | 'wudu_shahada';

/** Names the words of a step, and their recording where there is one. */
export type PhraseKey = Supplication | AyahRef;

export const BASMALA: AyahRef = '1:1';

export const isAyah = (phrase: PhraseKey): phrase is AyahRef => phrase.includes(':');

/** A surah as it is recited. The basmala is an ayah of Al-Fatiha and stands before the others. */
export function passageOf(surah: PrayerSurah): AyahRef[] {
  const ayahs = Array.from({ length: AYAH_COUNTS[surah] }, (_, i): AyahRef => `${surah}:${i + 1}`);
  return surah === 1 ? ayahs : [BASMALA, ...ayahs];
}
