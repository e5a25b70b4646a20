import ayahs from '@/generated/prayer/ayahs.json';
import type english from '@/locales/en/prayer.json';
import { isAyah, type PhraseKey, type Supplication } from '@/src/core/domain/prayer/phrases';
import readings from '@/src/data/ayahReadings.json';
import supplications from '@/src/data/supplications.json';

interface PhraseLine {
  arabic: string;
  latin: string;
  cyrillic: string;
  /** A key under `prayer.meanings`. */
  meaning: keyof typeof english.meanings;
}

const SUPPLICATIONS = supplications as Record<Supplication, PhraseLine[]>;

/** A phrase in the short lines that are shown together with their reading and meaning. */
export function linesOf(phrase: PhraseKey): PhraseLine[] {
  if (!isAyah(phrase)) return SUPPLICATIONS[phrase];
  const ref = phrase as keyof typeof readings;
  return [{ ...readings[ref], arabic: ayahs[ref] } as PhraseLine];
}

// The commas make the phone's voice pause between the lines.
export const arabicOf = (phrase: PhraseKey) =>
  linesOf(phrase)
    .map((line) => line.arabic)
    .join('، ');
