import type { Language } from '../language';
import { surahName, surahOf, type Surah } from './surahs';

export interface VerseAddress {
  surah: number;
  ayah: number;
}

export interface VerseText extends VerseAddress {
  arabic: string;
  translation: string;
}

/** A place in the Quran, or which of its two numbers does not exist. */
export type Lookup =
  | { kind: 'verse'; surah: Surah; ayah: number }
  | { kind: 'noSuchVerse'; surah: Surah }
  | { kind: 'noSuchSurah' };

export function lookUpVerse(surahNumber: number, ayah: number): Lookup {
  const surah = surahOf(surahNumber);
  if (!surah) return { kind: 'noSuchSurah' };
  const exists = Number.isInteger(ayah) && ayah >= 1 && ayah <= surah.ayahCount;
  return exists ? { kind: 'verse', surah, ayah } : { kind: 'noSuchVerse', surah };
}

export const verseExists = ({ surah, ayah }: VerseAddress) =>
  lookUpVerse(surah, ayah).kind === 'verse';

/** "2:255" */
export const verseReference = ({ surah, ayah }: VerseAddress) => `${surah}:${ayah}`;

/** "Al-Baqarah 2:255" */
export const verseTitle = (verse: VerseAddress, language: Language) =>
  `${surahName(verse.surah, language)} ${verseReference(verse)}`;

/** In Al-Fatihah the basmala is the first verse, and At-Tawbah has none. */
export const opensWithBasmala = (surah: number) => surah !== 1 && surah !== 9;

export const sameVerse = (a: VerseAddress, b: VerseAddress) =>
  a.surah === b.surah && a.ayah === b.ayah;

/**
 * For drawing only. A pause mark rides on the space before it, and where a line breaks at that space
 * the mark is drawn on both lines. A no-break space keeps it with its word.
 */
export const withPausesJoined = (arabic: string) =>
  arabic.replace(/ (?=[\u06d6-\u06dc])/g, '\u00a0');
