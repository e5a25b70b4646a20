import * as v from 'valibot';
import { FIRST_DATE, isSupportedDate, LAST_DATE } from '@/src/core/domain/calendar/civilDate';
import { findZone, wallClock, type Zone } from '@/src/core/domain/calendar/zones';
import { placeSchema } from '@/src/core/domain/places/place';
import {
  calculationSchema,
  DEFAULT_CALCULATION,
  hasOneIshaRule,
} from '@/src/core/domain/times/calculation';
import { computeDay, type PrayerTime } from '@/src/core/domain/times/computeDay';
import { suggestFor } from '@/src/core/domain/times/methods';
import { perTime } from '@/src/core/domain/times/names';

const { adjustments, custom } = calculationSchema.entries;
const place = placeSchema.entries;

/** A misspelt field would silently give other times than were asked for. */
const onlyFields = <Fields extends v.ObjectEntries>(fields: Fields) =>
  v.strictObject(fields, ({ path, expected }) => {
    if (!path) return 'expected an object';
    return expected === 'never' ? 'unknown field' : 'missing';
  });

const requestSchema = v.pipe(
  onlyFields({
    date: v.pipe(
      v.string(),
      v.check(isSupportedDate, `expected a day from ${FIRST_DATE} to ${LAST_DATE}`),
    ),
    lat: place.lat,
    lon: place.lon,
    timezone: place.timezone,
    elevation: v.optional(place.elevation),
    country: v.optional(
      v.pipe(v.string(), v.regex(/^[a-z]{2}$/i, 'expected a two-letter ISO code')),
    ),
    ...v.partial(calculationSchema).entries,
    adjustments: v.optional(v.partial(onlyFields(adjustments.entries))),
    custom: v.optional(v.pipe(onlyFields(custom.entries), hasOneIshaRule)),
  }),
  v.forward(
    v.check(
      (request) => request.method !== 'Custom' || request.custom !== undefined,
      'the Custom method needs fajrAngle, and ishaAngle or ishaMinutes',
    ),
    ['custom'],
  ),
);

const twoDigits = (value: number) => String(value).padStart(2, '0');

function printed({ exact, at, estimated }: PrayerTime, zone: Zone) {
  const { date, hour, minute } = wallClock(at, zone);
  return {
    exact: new Date(exact).toISOString(),
    at: new Date(at).toISOString(),
    local: `${date} ${twoDigits(hour)}:${twoDigits(minute)}`,
    estimated,
  };
}

/** One day's times for one line of JSON, or an error that names each faulty field. */
export function answerLine(line: string) {
  let json: unknown;
  try {
    json = JSON.parse(line.trim());
  } catch {
    return { error: 'line: not valid JSON' };
  }
  const request = v.safeParse(requestSchema, json);
  if (!request.success) {
    const faults = request.issues.map(
      (issue) => `${v.getDotPath(issue) ?? 'line'}: ${issue.message}`,
    );
    return { error: faults.join('; ') };
  }

  const { date, lat, lon, timezone, elevation = 0, country = '', ...chosen } = request.output;
  const zone = findZone(timezone)!;
  const calculation = {
    ...DEFAULT_CALCULATION,
    ...suggestFor(country),
    ...chosen,
    adjustments: { ...DEFAULT_CALCULATION.adjustments, ...chosen.adjustments },
  };
  const day = computeDay(date, { lat, lon, elevation, zone }, calculation);
  return { method: calculation.method, ...perTime((name) => printed(day[name], zone)) };
}
