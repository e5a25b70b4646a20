import { surahOf } from '@/src/core/domain/quran/surahs';
import type { QuranTranslation } from '@/src/core/domain/quran/translations';
import type { VerseText } from '@/src/core/domain/quran/verses';

export interface SurahText {
  /** The words of 1:1, to stand above the surah. */
  basmala: string;
  verses: VerseText[];
}

export interface QuranText {
  /** The latest surah is kept, so asking for it early costs nothing. */
  read(surah: number, translation: QuranTranslation['id']): Promise<SurahText>;
}

/** The files that `scripts/content/quran.ts` writes. */
interface Volumes<File> {
  BASMALA: string;
  FIRST_SURAHS: number[];
  VOLUMES: Record<'arabic' | QuranTranslation['id'], File[]>;
}

export function quranTextFrom<File>(
  { BASMALA, FIRST_SURAHS, VOLUMES }: Volumes<File>,
  readFile: (file: File) => Promise<string>,
): QuranText {
  async function readLines(surah: number, files: File[]) {
    const volume = FIRST_SURAHS.filter((first) => first <= surah).length - 1;
    const surahs = (await readFile(files[volume]!)).split('\n\n');
    const lines = surahs[surah - FIRST_SURAHS[volume]!]?.split('\n');
    // A web server may answer for a missing file with a page, which must not pass for Quran.
    if (!lines || lines.length !== surahOf(surah)?.ayahCount) {
      throw new Error(`The text of surah ${surah} is incomplete.`);
    }
    return lines;
  }

  async function readSurah(surah: number, translation: QuranTranslation['id']) {
    const [arabic, translated] = await Promise.all([
      readLines(surah, VOLUMES.arabic),
      readLines(surah, VOLUMES[translation]),
    ]);
    const verses = arabic.map((text, index) => ({
      surah,
      ayah: index + 1,
      arabic: text,
      translation: translated[index]!,
    }));
    return { basmala: BASMALA, verses };
  }

  let latest: { key: string; text: Promise<SurahText> } | undefined;

  return {
    read(surah, translation) {
      const key = `${translation} ${surah}`;
      if (latest?.key !== key) {
        latest = { key, text: readSurah(surah, translation) };
        latest.text.catch(() => (latest = undefined));
      }
      return latest.text;
    },
  };
}
