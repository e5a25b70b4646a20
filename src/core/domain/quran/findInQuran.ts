import { foldText } from '../text';
import { SURAHS, surahOf, type Surah } from './surahs';
import { surahsNamed } from './surahsNamed';
import { lookUpVerse, type Lookup } from './verses';

export type Findings = Lookup | { kind: 'surahs'; surahs: readonly Surah[] };

/** "Surah" and "verse" in the app's languages and in Arabic, as `foldText` leaves them. */
const FILLER =
  /^(s(u|ou|oo)ra(h|t|te|ta|tu|tul)?|сура|سوره|aya[ht]?|aleya|verset?|vers(o|etto|iculo)|аят|ايه)$/;

/** Reads a surah's number or name, alone or with a verse: "36", "ya sin", "2:255", "baqara 255". */
export function findInQuran(query: string): Findings {
  const words = foldText(query).match(/\d+|[^\d ]+/g) ?? [];
  const [first, second] = words.map(Number).filter(Number.isInteger);
  const name = words.filter((word) => !/\d/.test(word) && !FILLER.test(word)).join(' ');

  if (first !== undefined && second !== undefined) return lookUpVerse(first, second);
  if (!name) {
    if (first === undefined) return { kind: 'surahs', surahs: SURAHS };
    const surah = surahOf(first);
    return surah ? { kind: 'surahs', surahs: [surah] } : { kind: 'noSuchSurah' };
  }

  const surahs = surahsNamed(name);
  const endsInVerse = first !== undefined && Number(words.at(-1)) === first;
  return surahs[0] && endsInVerse
    ? lookUpVerse(surahs[0].number, first)
    : { kind: 'surahs', surahs };
}
