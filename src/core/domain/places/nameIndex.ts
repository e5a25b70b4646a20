import { foldText } from '../text';

/** How a key leads to a city: by a name that the app shows, by another name, or by where it is. */
const LINKS = ['name', 'alias', 'area'] as const;
export type Link = (typeof LINKS)[number];

const SHORT_FORMS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Articles, and words for "city", that people put before a name or leave off. */
const OPENERS =
  /^((a[dlnrstz]|ash|e[dlnrsz]|il|l[ae]s?|los|the|аль|э[дзлнрс]ь?|г|город|مدينه) |ال)/;

export function wordsOf(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** Keys have no spaces, so "Kuala Lumpur" and "Kualalumpur" meet. */
export function keyOf(words: string[]): string {
  return words.map((word) => SHORT_FORMS.get(word) ?? word).join('');
}

/** The key of "El Jadida" as "Jadida". */
export function bareKeyOf(words: string[]): string {
  return keyOf(words.join(' ').replace(OPENERS, '').split(' '));
}

/**
 * The index is one string of sorted lines, each a key, a tab and its references. It is searched
 * where it lies, so that loading it costs no parsing.
 */
export function writeIndex(links: Map<string, Map<number, Link>>): string {
  const reference = ([row, link]: [number, Link]) =>
    (row * LINKS.length + LINKS.indexOf(link)).toString(36);
  return [...links]
    .map(([key, rows]) => `${key}\t${[...rows].map(reference).join(' ')}\n`)
    .sort()
    .join('');
}

/** Where the first line whose key is not below `key` starts. */
function seek(index: string, key: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const start = index.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const tab = index.indexOf('\t', start);
    if (index.slice(start, tab) < key) low = index.indexOf('\n', tab) + 1;
    else high = start;
  }
  return low;
}

/** Visits each city that has a key starting with `prefix`. */
export function visitMatches(
  index: string,
  prefix: string,
  visit: (row: number, link: Link, exact: boolean) => void,
): void {
  const end = seek(index, `${prefix}\uffff`);
  for (let start = seek(index, prefix); start < end;) {
    const tab = index.indexOf('\t', start);
    const exact = tab - start === prefix.length;
    start = index.indexOf('\n', tab) + 1;
    for (const text of index.slice(tab + 1, start - 1).split(' ')) {
      const reference = parseInt(text, 36);
      visit(Math.floor(reference / LINKS.length), LINKS[reference % LINKS.length]!, exact);
    }
  }
}
