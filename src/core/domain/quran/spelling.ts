import { foldText } from '../text';

const CYRILLIC = 'абвгдезиклмнопрстуфхыэ';
const LATIN = 'abvgdeziklmnoprstufhie';
const FROM_CYRILLIC: Record<string, string> = {
  ...Object.fromEntries([...CYRILLIC].map((letter, index) => [letter, LATIN.charAt(index)])),
  ж: 'j',
  ш: 'sh',
  ю: 'yu',
  я: 'ya',
};

/** Spellings that the six languages use for one Arabic sound, in the order they are merged. */
const SAME_SOUNDS: [RegExp, string][] = [
  [/[cs]h/g, 'x'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/th/g, 's'],
  [/dh/g, 'z'],
  [/dj/g, 'j'],
  [/[cq]/g, 'k'],
  [/[ovw]/g, 'u'],
  [/[ey]/g, 'i'],
  [/[ء ]/g, ''],
  [/(.)\1+/g, '$1'],
  [/ah$/, 'a'],
];

const ARTICLE = /^(?:[ae](?:[ldnrstz]|[cdst]h) |ال)/;

const latinise = (text: string) =>
  foldText(text).replace(/[а-я]/g, (letter) => FROM_CYRILLIC[letter] ?? '');

const mergeSounds = (text: string) =>
  SAME_SOUNDS.reduce((merged, [spelling, sound]) => merged.replace(spelling, sound), text);

/** How a name sounds, with and without its article: "Al-Faatiha" and "Фатиха" share "fatiha". */
export function soundsOf(name: string): string[] {
  const plain = latinise(name);
  return [plain, plain.replace(ARTICLE, '')].map(mergeSounds);
}

/** The fewest letters to add, drop or change to turn one word into the other. */
export function editDistance(from: string, to: string): number {
  let above = Array.from({ length: to.length + 1 }, (_, column) => column);
  for (let row = 0; row < from.length; row++) {
    const costs = [row + 1];
    for (let column = 0; column < to.length; column++) {
      const change = above[column]! + (from[row] === to[column] ? 0 : 1);
      costs.push(Math.min(change, above[column + 1]! + 1, costs[column]! + 1));
    }
    above = costs;
  }
  return above[to.length]!;
}
