import { foldText } from '../text';
import { editDistance, soundsOf } from './spelling';
import { surahName, SURAHS, type Surah } from './surahs';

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

const NAMES = SURAHS.map((surah) => {
  const { number, nameTr, nameAr } = surah;
  const names = [nameTr, nameAr, surahName(number, 'ru'), ...(OTHER_NAMES[number] ?? [])];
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

/** The surahs that a folded name may mean, closest first. */
export function surahsNamed(name: string): Surah[] {
  const typed = soundsOf(name).filter(Boolean);
  const close = rankSurahs(({ written, sounds }) =>
    Math.min(nearest(byLetters, [name], written), nearest(bySound, typed, sounds)),
  );
  return close.length > 0 ? close : rankSurahs(({ sounds }) => nearest(bySlips, typed, sounds));
}
