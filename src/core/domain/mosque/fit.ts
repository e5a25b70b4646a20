// How well one set of settings reproduces a mosque's times, and with which adjustments.
import { type CivilDate, MINUTE } from '../calendar/civilDate';
import type { Range } from '../schemas';
import { type Calculation, DEFAULT_CALCULATION, RANGES } from '../times/calculation';
import { computeDay } from '../times/computeDay';
import { perTime, type TimeName } from '../times/names';
import type { PrayerDay, Site } from '../times/prayerDay';

/** One time of the mosque's timetable. */
export interface Sighting {
  date: CivilDate;
  name: TimeName;
  at: number;
}

export interface Fit {
  /** Without adjustments. */
  calculation: Calculation;
  /** For each sighting, the minutes by which the mosque is later than the unadjusted time. */
  gaps: number[];
}

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const largest = (values: number[]) => Math.max(0, ...values.map(Math.abs));
export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));

export function fitOf(settings: Calculation, sightings: Sighting[], site: Site): Fit {
  const calculation = { ...settings, adjustments: DEFAULT_CALCULATION.adjustments };
  let day: PrayerDay | undefined;
  const gaps = sightings.map(({ date, name, at }) => {
    if (day?.date !== date) day = computeDay(date, site, calculation);
    return (at - day[name].at) / MINUTE;
  });
  return { calculation, gaps };
}

export interface AdjustedFit extends Fit {
  adjustments: Record<TimeName, number>;
  /** The gaps that the adjustments leave. */
  errors: number[];
}

/** Gives each time the adjustment nearest to its mean gap, the smaller one on a tie. */
export function adjusted(fit: Fit, sightings: Sighting[]): AdjustedFit {
  const adjustments = perTime((name) => {
    const gaps = fit.gaps.filter((_, index) => sightings[index]!.name === name);
    const mean = sum(gaps) / (gaps.length || 1);
    return clamp(Math.sign(mean) * Math.ceil(Math.abs(mean) - 0.5), RANGES.adjustment) || 0;
  });
  const errors = fit.gaps.map((gap, index) => gap - adjustments[sightings[index]!.name]);
  return { calculation: fit.calculation, gaps: fit.gaps, adjustments, errors };
}
