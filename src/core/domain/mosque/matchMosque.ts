import { type CivilDate, MINUTE } from '../calendar/civilDate';
import { type Calculation, RANGES } from '../times/calculation';
import { computeDay } from '../times/computeDay';
import { type MethodId, METHODS } from '../times/methods';
import { perTime, TIME_NAMES, type TimeName } from '../times/names';
import type { Site } from '../times/prayerDay';
import { customCandidates, methodCandidates, withNearerAsr } from './candidates';
import { findHourOff, type HourOff, looksLikeCongregation } from './doubts';
import { adjusted, type AdjustedFit, type Fit, fitOf, largest, type Sighting, sum } from './fit';
import { instantOfTyped, type TypedTime } from './typedTime';

export const MOST_MOSQUE_DAYS = 12;

export interface MosqueDay {
  date: CivilDate;
  times: Partial<Record<TimeName, TypedTime>>;
}

export interface Comparison {
  name: TimeName;
  before: number;
  after: number;
  /** Missing where the time was not typed. */
  mosque?: number;
  /** Minutes by which `after` is later than the mosque. */
  error?: number;
}

export interface Match {
  outcome: 'matched';
  calculation: Calculation;
  /** The settings that `before` is computed by. */
  replaces: Calculation;
  days: { date: CivilDate; times: Comparison[] }[];
  /** The largest error on a typed time, in minutes. It says nothing of other dates. */
  worstError: number;
  congregation: boolean;
}

export type MatchResult =
  | Match
  | ({ outcome: 'hourOff' } & HourOff)
  /** `misfits` lie more than 30 minutes from the nearest settings. */
  | { outcome: 'noFit'; misfits: Sighting[]; congregation: boolean };

/** Minutes that rounding alone can put between two tables of the same method. */
export const ROUNDING_ERROR = 1;
/** A larger adjustment at dawn or dusk stands for another angle, and would drift with the seasons. */
const LARGEST_MARGIN = 5;

// Fits are ranked in minutes of adjustment. These say how many such minutes each thing is worth.
const COST = {
  minuteLeft: 4,
  outOfRange: 1000,
  untypedMinuteMoved: 0.3,
  otherMethod: 1.2,
  suggestedMethod: 0.4,
  uncheckedMethod: 0.2,
  customAngles: 4,
  oddInterval: 0.5,
  otherRule: 0.3,
  shortNightSwitch: 2.5,
};

/** What it costs to leave the user's settings, so that nothing changes without evidence. */
function costOfChange(to: Calculation, from: Calculation, suggested?: MethodId): number {
  const method = to.method === suggested ? COST.suggestedMethod : COST.otherMethod;
  const rules = (['highLatRule', 'polarRule'] as const).filter((key) => to[key] !== from[key]);
  // Timetables with an interval use quarter hours; any other figure is more likely an angle.
  const interval = to.custom.ishaMinutes && (to.custom.ishaMinutes % 15 ? 1 : -1);
  return (
    (to.method === from.method ? 0 : method) +
    (METHODS[to.method].group === 'unchecked' ? COST.uncheckedMethod : 0) +
    (to.custom === from.custom ? 0 : COST.customAngles + (interval ?? 0) * COST.oddInterval) +
    (to.limitShortNights === from.limitShortNights ? 0 : COST.shortNightSwitch) +
    rules.length * COST.otherRule
  );
}

function cheapest<T>(options: T[], costOf: (option: T) => number): T | undefined {
  const costs = options.map(costOf);
  return options[costs.indexOf(Math.min(...costs))];
}

function sightingsOf(days: MosqueDay[], site: Site, current: Calculation): Sighting[] {
  return days.flatMap(({ date, times }) => {
    const expected = computeDay(date, site, current);
    return TIME_NAMES.flatMap((name) => {
      const typed = times[name];
      return typed
        ? [{ date, name, at: instantOfTyped(typed, date, site.zone, expected[name].at) }]
        : [];
    });
  });
}

function compare(
  date: CivilDate,
  sightings: Sighting[],
  site: Site,
  current: Calculation,
  matched: Calculation,
): Comparison[] {
  const before = computeDay(date, site, current);
  const after = computeDay(date, site, matched);
  return TIME_NAMES.map((name) => {
    const mosque = sightings.find((one) => one.date === date && one.name === name)?.at;
    const error = mosque && (after[name].at - mosque) / MINUTE;
    return { name, before: before[name].at, after: after[name].at, mosque, error };
  });
}

/**
 * The settings that best reproduce a mosque's timetable: a method alone if one is within a minute
 * of every typed time, else a method with the smallest adjustments, else custom angles. `days` has
 * distinct dates and at least one time. `suggested`, the country's method, only settles near ties.
 */
export function matchMosque(
  days: MosqueDay[],
  site: Site,
  current: Calculation,
  suggested?: MethodId,
): MatchResult {
  const sightings = sightingsOf(days, site, current);
  const fitAll = (candidates: Calculation[]) =>
    candidates.map((candidate) => fitOf(candidate, sightings, site));
  const base = withNearerAsr(current, sightings, site);
  const methodFits = fitAll(methodCandidates(base, site));

  const hourOff = findHourOff(methodFits, sightings);
  if (hourOff) return { outcome: 'hourOff', ...hourOff };

  const untyped = TIME_NAMES.filter((name) => sightings.every((one) => one.name !== name));
  const untypedTimes = computeDay(days[0]!.date, site, {
    ...current,
    adjustments: perTime(() => 0),
  });
  const untypedMoves = ({ calculation }: Fit) => {
    if (!untyped.length) return 0;
    const day = computeDay(untypedTimes.date, site, calculation);
    return sum(untyped.map((name) => Math.abs(day[name].at - untypedTimes[name].at) / MINUTE));
  };
  const costOf = (fit: Fit, minutes: number) =>
    minutes +
    (largest(fit.gaps) > RANGES.adjustment.max ? COST.outOfRange : 0) +
    costOfChange(fit.calculation, current, suggested) +
    untypedMoves(fit) * COST.untypedMinuteMoved;
  const perDay = (minutes: number[]) => sum(minutes.map(Math.abs)) / days.length;
  const costAdjusted = (fit: AdjustedFit) =>
    costOf(
      fit,
      sum(Object.values(fit.adjustments).map(Math.abs)) + perDay(fit.errors) * COST.minuteLeft,
    );
  const bestAdjusted = (fits: Fit[]) =>
    cheapest(
      fits.map((fit) => adjusted(fit, sightings)),
      costAdjusted,
    )!;

  const plain = cheapest(
    methodFits.filter(({ gaps }) => largest(gaps) <= ROUNDING_ERROR),
    (fit) => costOf(fit, perDay(fit.gaps)),
  );
  let best = plain
    ? { ...plain, adjustments: perTime(() => 0), errors: plain.gaps }
    : bestAdjusted(methodFits);
  const congregation = looksLikeCongregation(best, sightings);

  const { fajr, maghrib, isha } = best.adjustments;
  if (largest(best.errors) > ROUNDING_ERROR || largest([fajr, maghrib, isha]) > LARGEST_MARGIN) {
    best = bestAdjusted([best, ...fitAll(customCandidates(base, sightings, site))]);
  }

  const misfits = sightings.filter((_, i) => Math.abs(best.gaps[i]!) > RANGES.adjustment.max);
  if (misfits.length) return { outcome: 'noFit', misfits, congregation };

  // The user's adjustment of a time that was not typed only makes sense under the same method.
  const sameMethod = best.calculation.method === current.method;
  const calculation = {
    ...best.calculation,
    adjustments: perTime((name) =>
      sameMethod && untyped.includes(name) ? current.adjustments[name] : best.adjustments[name],
    ),
  };
  const compared = days.map(({ date }) => ({
    date,
    times: compare(date, sightings, site, current, calculation),
  }));
  const errors = compared.flatMap(({ times }) => times.map(({ error }) => error ?? 0));
  return {
    outcome: 'matched',
    calculation,
    replaces: current,
    days: compared,
    worstError: largest(errors),
    congregation,
  };
}
