import { foldText } from '../text';
import { editDistance, soundsOf } from './spelling';
import { SURAHS, surahOf, type Surah } from './surahs';
import { lookUpVerse, type Lookup } from './verses';

export type Findings = Lookup | { kind: 'surahs'; surahs: readonly Surah[] };

/** The titles that other printed copies give to these surahs. */
const OTHER_NAMES: Record<number, string[]> = {
  3: ['Al-Imran'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  40: ["Al-Mu'min"],
  76: ['Ad-Dahr', 'الدهر'],
  94: ['Al-Inshirah', 'الانشراح'],
  99: ['Az-Zilzal'],
  111: ['Al-Lahab', 'اللهب'],
};

/** "Surah" and "verse" in the app's languages and in Arabic, as `foldText` leaves them. */
const FILLER =
  /^(s(u|ou|oo)ra(h|t|te|ta|tu|tul)?|сура|سوره|aya[ht]?|aleya|verset?|vers(o|etto|iculo)|аят|ايه)$/;

const NAMES = SURAHS.map((surah) => {
  const names = [surah.nameTr, surah.nameAr, ...(OTHER_NAMES[surah.number] ?? [])];
  return { surah, written: names.map(foldText), sounds: names.flatMap(soundsOf) };
});

/** How far what was typed is from a name; Infinity when it is not that name. */
type Distance = (typed: string, name: string) => number;

const byLetters: Distance = (typed, name) => {
  if (` ${name}`.endsWith(` ${typed}`)) return 0;
  return ` ${name}`.includes(` ${typed}`) ? 2 : Infinity;
};

const bySound: Distance = (typed, name) => {
  if (name === typed) return 1;
  if (name.startsWith(typed)) return 3;
  return typed.length > 2 && name.includes(typed) ? 4 : Infinity;
};

const bySlips: Distance = (typed, name) => {
  const allowed = Math.min(2, Math.floor(typed.length / 3));
  if (Math.abs(typed.length - name.length) > allowed) return Infinity;
  const slips = editDistance(typed, name);
  return slips <= allowed ? slips : Infinity;
};

const nearest = (distance: Distance, typed: string[], names: string[]) =>
  Math.min(...typed.flatMap((form) => names.map((name) => distance(form, name))));

const rankSurahs = (rankOf: (names: (typeof NAMES)[number]) => number) =>
  NAMES.map((names) => ({ surah: names.surah, rank: rankOf(names) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.surah.number - b.surah.number)
    .map(({ surah }) => surah);

function surahsNamed(name: string): Surah[] {
  const typed = soundsOf(name).filter(Boolean);
  const close = rankSurahs(({ written, sounds }) =>
    Math.min(nearest(byLetters, [name], written), nearest(bySound, typed, sounds)),
  );
  return close.length > 0 ? close : rankSurahs(({ sounds }) => nearest(bySlips, typed, sounds));
}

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
