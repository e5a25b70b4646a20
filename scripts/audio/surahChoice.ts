import { SURAHS, surahOf } from '@/src/core/domain/quran/surahs';

/** The surahs that words such as `36`, `93-114`, `1,67` or `all` name, each once and in order. */
export function chosenSurahs(words: string[]): number[] {
  const parts =
    words
      .join(' ')
      .replace(/\s*[-–]\s*/g, '-')
      .match(/[^\s,]+/g) ?? [];
  const ranges = parts.map((part) => {
    if (part.toLowerCase() === 'all') return { first: 1, last: SURAHS.length };
    const [, from, to = from] = /^(\d+)(?:-(\d+))?$/.exec(part) ?? [];
    const [first, last] = [Number(from), Number(to)];
    if (!surahOf(first) || !surahOf(last) || first > last) {
      throw new Error(`"${part}" is not a surah from 1 to 114, a range such as 93-114, or "all".`);
    }
    return { first, last };
  });
  return SURAHS.map(({ number }) => number).filter((number) =>
    ranges.some(({ first, last }) => first <= number && number <= last),
  );
}
