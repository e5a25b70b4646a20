import { westernDigits } from '../text';
import type { Point } from './point';

export type CoordinateProblem = 'incomplete' | 'outOfRange';

/** Compass points as the six languages abbreviate them: O is ouest, oeste or ovest, L is leste. */
const COMPASS_POINTS: [RegExp, string][] = [
  [/с\.? ?ш\.?|с/g, 'n'],
  [/ю\.? ?ш\.?|ю/g, 's'],
  [/в\.? ?д\.?|в|l/g, 'e'],
  [/з\.? ?д\.?|з|o/g, 'w'],
];

const NUMBER = '(\\d+(?:\\.\\d+)?)(?![\\d.])';
const ANGLE = `([-+]?) ?${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?")?)?)?`;
const pairOf = (part: string) => new RegExp(`^(${part})[ ,;/]*(${part})$`);
const LETTER_LAST = `${ANGLE} ?[nsew]?`;
const LETTER_FIRST = `[nsew] ?${ANGLE}`;
const GROUPS_PER_PART = 5;

function tidy(typed: string): string {
  const text = westernDigits(typed)
    .replace(/[º˚]/g, '°')
    .replace(/[′’´]/g, "'")
    .replace(/[″”]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/٫/g, '.')
    .replace(/[،؛]/g, ';')
    .replace(/[\s()[\]\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g, ' ')
    .trim();
  const lettered = COMPASS_POINTS.reduce((all, [from, to]) => all.replace(from, to), text);
  // A comma between digits is a decimal mark, unless either number has a point already.
  return lettered.replace(/(^|[^\d.])(\d+),(\d+)(?![\d.])/g, '$1$2.$3');
}

function readAngle([part = '', sign, degrees, minutes = '0', seconds = '0']: string[]) {
  const letter = /[nsew]/.exec(part)?.[0];
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return {
    value: sign === '-' || letter === 's' || letter === 'w' ? -size : size,
    axis: letter && (letter === 'n' || letter === 's' ? 'lat' : 'lon'),
    overflows: Number(minutes) >= 60 || Number(seconds) >= 60,
    contradicts: sign === '-' && (letter === 'n' || letter === 'e'),
  };
}

/**
 * Reads a latitude and a longitude, in decimals or in degrees, minutes and seconds.
 * Text that is no attempt at coordinates gives `undefined`.
 */
export function readCoordinates(typed: string): Point | CoordinateProblem | undefined {
  const text = tidy(typed);
  if (!/\d/.test(text) || /[^\d nsew.,;/°'"+-]|[nsew]{2}/.test(text)) return undefined;

  const match = pairOf(/^[nsew]/.test(text) ? LETTER_FIRST : LETTER_LAST).exec(text);
  // Digits joined by a hyphen alone are a postcode, not a western longitude.
  if (!match || /^\d+-\d+$/.test(text)) return 'incomplete';
  const first = readAngle(match.slice(1));
  const second = readAngle(match.slice(1 + GROUPS_PER_PART));
  if (first.contradicts || second.contradicts) return 'incomplete';
  if (first.axis && first.axis === second.axis) return 'incomplete';

  const swapped = first.axis === 'lon' || second.axis === 'lat';
  const [lat, lon] = swapped ? [second.value, first.value] : [first.value, second.value];
  const outOfRange = Math.abs(lat) > 90 || Math.abs(lon) > 180;
  return outOfRange || first.overflows || second.overflows ? 'outOfRange' : { lat, lon };
}
