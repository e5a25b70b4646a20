// What the settings do to a day, for the notes and offers that the screens show.
import { addDays, type CivilDate, DAY, HOUR, MINUTE } from '@/src/core/domain/calendar/civilDate';
import { type Calculation, HIGH_LAT_RULES } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { TIME_NAMES, type TimeName } from '@/src/core/domain/times/names';
import {
  type Basis,
  isEstimate,
  type PrayerDay,
  type Site,
} from '@/src/core/domain/times/prayerDay';

const SHORT_NIGHT = 2 * HOUR;
/** Smaller steps from one day to the next pass for the season's ordinary drift. */
const JUMP_MINUTES = 10;

const differ = (one: PrayerDay, other: PrayerDay) =>
  TIME_NAMES.some((name) => one[name].at !== other[name].at);

/**
 * The time that an adjustment would run into on a date, or null if the order holds. For Fajr that
 * can be the Isha before, and for Isha the Fajr after. A step that eases a clash is never refused.
 */
export function adjustmentClash(
  name: TimeName,
  minutes: number,
  date: CivilDate,
  site: Site,
  calculation: Calculation,
): TimeName | null {
  const refusedMinutes = (adjustments: Calculation['adjustments']) => {
    const day = computeDay(date, site, { ...calculation, adjustments });
    return TIME_NAMES.reduce(
      (sum, time) => sum + Math.abs(day[time].adjustmentAsked - day[time].adjustmentApplied),
      0,
    );
  };
  const { adjustments } = calculation;
  if (refusedMinutes({ ...adjustments, [name]: minutes }) <= refusedMinutes(adjustments)) {
    return null;
  }
  const step = minutes > adjustments[name] ? 1 : TIME_NAMES.length - 1;
  return TIME_NAMES[(TIME_NAMES.indexOf(name) + step) % TIME_NAMES.length]!;
}

/** Whether each of the three settings has a bearing on a date's times. */
export function rulesInEffect(
  date: CivilDate,
  site: Site,
  calculation: Calculation,
): Record<'highLatRule' | 'limitShortNights' | 'polarRule', boolean> {
  const day = computeDay(date, site, calculation);
  const changes = (change: Partial<Calculation>) =>
    differ(day, computeDay(date, site, { ...calculation, ...change }));
  return {
    highLatRule: HIGH_LAT_RULES.some((highLatRule) => changes({ highLatRule })),
    limitShortNights: changes({ limitShortNights: !calculation.limitShortNights }),
    polarRule: day.polar !== null,
  };
}

/** Whether the date's Isha and the next Fajr are within two hours, and the switch would part them. */
export function offersShortNightLimit(
  date: CivilDate,
  site: Site,
  calculation: Calculation,
): boolean {
  const gap = (limitShortNights: boolean) => {
    const settings = { ...calculation, limitShortNights };
    return (
      computeDay(addDays(date, 1), site, settings).fajr.at -
      computeDay(date, site, settings).isha.at
    );
  };
  return !calculation.limitShortNights && gap(false) <= SHORT_NIGHT && gap(true) > gap(false);
}

interface RuleJump {
  name: TimeName;
  /** 'nightShare' is the high-latitude rule; the other kinds of estimate are rarer. */
  rule: Basis['kind'] | 'polar';
  change: 'starts' | 'stops';
  /** Later (positive) or earlier than the day before, a clock change aside. */
  minutes: number;
}

/** The times that move by ten minutes or more on a date because an estimate starts or stops. */
export function ruleJumps(date: CivilDate, site: Site, calculation: Calculation): RuleJump[] {
  const today = computeDay(date, site, calculation);
  const yesterday = computeDay(addDays(date, -1), site, calculation);
  return TIME_NAMES.flatMap((name): RuleJump[] => {
    const [before, after] = [yesterday[name], today[name]];
    const minutes = (after.at - before.at - DAY) / MINUTE;
    if (Math.abs(minutes) < JUMP_MINUTES) return [];
    const starts = isEstimate(after.basis);
    if (starts !== isEstimate(before.basis)) {
      const rule = (starts ? after : before).basis.kind;
      return [{ name, rule, change: starts ? 'starts' : 'stops', minutes }];
    }
    if (!today.polar === !yesterday.polar) return [];
    return [{ name, rule: 'polar', change: today.polar ? 'starts' : 'stops', minutes }];
  });
}
