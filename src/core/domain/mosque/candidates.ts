// The settings that a match tries.
import { MINUTE } from '../calendar/civilDate';
import {
  type Calculation,
  HIGH_LAT_RULES,
  methodOf,
  POLAR_RULES,
  RANGES,
} from '../times/calculation';
import { computeDay } from '../times/computeDay';
import { METHOD_IDS, OTHER_ASR } from '../times/methods';
import type { TimeName } from '../times/names';
import { POLAR_FROM } from '../times/polar';
import type { Site } from '../times/prayerDay';
import { sunAltitudeAt } from '../times/sunPath';
import { clamp, fitOf, type Sighting, sum } from './fit';

/** A shallower Maghrib is sunset with a margin: no timetable in use has such an angle. */
const LEAST_MAGHRIB_ANGLE = 3;

/** The settings under each way of treating short nights and, near a pole, polar days. */
function underEachRule(settings: Calculation, site: Site): Calculation[] {
  const polarRules = Math.abs(site.lat) > POLAR_FROM ? POLAR_RULES : [settings.polarRule];
  return polarRules.flatMap((polarRule) =>
    HIGH_LAT_RULES.flatMap((highLatRule) =>
      [false, true].map((limitShortNights) => ({
        ...settings,
        polarRule,
        highLatRule,
        limitShortNights,
      })),
    ),
  );
}

/** The two Asrs lie much further apart than any margin, so the convention is settled first. */
export function withNearerAsr(current: Calculation, sightings: Sighting[], site: Site) {
  const asrs = sightings.filter(({ name }) => name === 'asr');
  const distance = (settings: Calculation) => sum(fitOf(settings, asrs, site).gaps.map(Math.abs));
  const other = { ...current, asr: OTHER_ASR[current.asr] };
  return distance(other) < distance(current) ? other : current;
}

/** Every named method, and the user's own angles where those are in force. */
export const methodCandidates = (current: Calculation, site: Site): Calculation[] =>
  METHOD_IDS.filter((method) => method !== 'Custom' || current.method === 'Custom').flatMap(
    (method) => underEachRule({ ...current, method }, site),
  );

/** The median, and the largest: an estimated time always shows less than the table's own angle. */
function typical(values: number[]): number[] {
  const sorted = [...values].sort((a, b) => a - b);
  return [...new Set([...sorted.slice(sorted.length >> 1).slice(0, 1), ...sorted.slice(-1)])];
}

/** Custom angles, read from where the sun stands at the mosque's times. */
export function customCandidates(current: Calculation, sightings: Sighting[], site: Site) {
  const seen = (name: TimeName) => sightings.filter((sighting) => sighting.name === name);
  const anglesOf = (name: 'fajr' | 'maghrib' | 'isha') =>
    typical(
      seen(name).map(({ at }) => {
        // Custom rounds up, so the event lies half a minute before the printed time on average.
        const angle = -sunAltitudeAt(at - MINUTE / 2, site);
        return clamp(Math.round(angle * 10) / 10, RANGES[`${name}Angle`]);
      }),
    );

  const now = methodOf(current);
  const fajrAngles = seen('fajr').length ? anglesOf('fajr') : [now.fajrAngle];
  const maghribAngles = seen('maghrib').length
    ? [undefined, ...anglesOf('maghrib').filter((angle) => angle >= LEAST_MAGHRIB_ANGLE)]
    : [now.maghribAngle];

  return maghribAngles.flatMap((maghribAngle) => {
    const withIsha = (isha: Partial<Calculation['custom']>, fajrAngle: number): Calculation => ({
      ...current,
      method: 'Custom',
      custom: { fajrAngle, ...isha, ...(maghribAngle && { maghribAngle }) },
    });
    const intervals = seen('isha').map(({ date, at }) => {
      const { maghrib } = computeDay(date, site, withIsha({ ishaMinutes: 90 }, now.fajrAngle));
      return clamp((at - maghrib.at) / MINUTE + maghrib.adjustmentApplied, RANGES.ishaMinutes);
    });
    const ishas = intervals.length
      ? [
          ...anglesOf('isha').map((ishaAngle) => ({ ishaAngle })),
          ...typical(intervals).map((ishaMinutes) => ({ ishaMinutes })),
        ]
      : [now.ishaAngle ? { ishaAngle: now.ishaAngle } : { ishaMinutes: now.ishaMinutes }];
    return fajrAngles.flatMap((fajrAngle) =>
      ishas.flatMap((isha) => underEachRule(withIsha(isha, fajrAngle), site)),
    );
  });
}
