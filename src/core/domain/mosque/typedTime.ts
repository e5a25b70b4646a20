import { type CivilDate, addDays } from '../calendar/civilDate';
import { instantAt, type Zone } from '../calendar/zones';
import { foldText } from '../text';

export interface TypedTime {
  /** Minutes after midnight. */
  minutes: number;
  /** An hour from 1 to 12 without am or pm, which may mean either half of the day. */
  eitherHalf: boolean;
}

/** 'unreadable' is no time at all; 'impossible' has an hour or a minute that no clock shows. */
type TimeFault = 'unreadable' | 'impossible';

export const LONGEST_TYPED_TIME = 20;
const HALF_DAY = 720;

// Read after folding, which leaves a space for any punctuation. Seconds are dropped.
const CLOCK = /^(\d\d?)(?: ?([hч]))?(?: ?(\d\d)(?: [0-5]\d)?)? ?(?:h|ч|min|мин)?$/;
const HALF = / ?(?:(a ?m?|ص)|(p ?m?|م))$/;

/** Reads `5:42`, `05.42`, `542`, `5h42`, `5:42 pm` and the like, in the digits of any script. */
export function parseTypedTime(text: string): TypedTime | TimeFault {
  if (text.trim().length > LONGEST_TYPED_TIME) return 'unreadable';
  const folded = foldText(text);
  const [, am, pm] = HALF.exec(folded) ?? [];
  const [, hourText, hourMark, minuteText] = CLOCK.exec(folded.replace(HALF, '')) ?? [];
  // A bare "5" is more likely unfinished than five o'clock.
  if (!hourText || !(minuteText || hourMark || am || pm)) return 'unreadable';

  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (hour > 24 || minute > 59 || (am && hour > 12) || (pm && hour % 24 === 0)) return 'impossible';
  const hours = am || pm ? (hour % 12) + (pm ? 12 : 0) : hour % 24;
  return { minutes: hours * 60 + minute, eitherHalf: !am && !pm && hour >= 1 && hour <= 12 };
}

/** The reading that lies nearest to where the time is expected, which can be past midnight. */
export function instantOfTyped(
  { minutes, eitherHalf }: TypedTime,
  date: CivilDate,
  zone: Zone,
  expected: number,
): number {
  const readings = eitherHalf ? [minutes, (minutes + HALF_DAY) % (2 * HALF_DAY)] : [minutes];
  return [-1, 0, 1]
    .flatMap((days) => readings.map((reading) => instantAt(addDays(date, days), reading, zone)))
    .reduce((best, one) => (Math.abs(one - expected) < Math.abs(best - expected) ? one : best));
}
