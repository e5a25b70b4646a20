import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { FIRST_DATE, isSupportedDate, LAST_DATE } from '@/src/core/domain/calendar/civilDate';
import { findZone, wallClock, type Zone } from '@/src/core/domain/calendar/zones';
import { calculationSchema, DEFAULT_CALCULATION } from '@/src/core/domain/times/calculation';
import { computeDay, type PrayerTime } from '@/src/core/domain/times/computeDay';
import { suggestFor } from '@/src/core/domain/times/methods';
import { perTime } from '@/src/core/domain/times/names';

z.config(en());

const { adjustments, custom } = calculationSchema.shape;

// Strict, since a misspelt field would silently give other times than were asked for.
const requestSchema = z
  .strictObject({
    date: z
      .string()
      .check(z.refine(isSupportedDate, `expected a day from ${FIRST_DATE} to ${LAST_DATE}`)),
    lat: z.number().check(z.gte(-90), z.lte(90)),
    lon: z.number().check(z.gte(-180), z.lte(180)),
    timezone: z.string().check(z.refine(findZone, 'expected an IANA zone, such as Europe/Paris')),
    elevation: z.optional(z.number().check(z.gte(-500), z.lte(9000))),
    country: z.optional(z.string().check(z.regex(/^[a-z]{2}$/i, 'expected a two-letter ISO code'))),
    ...z.partial(calculationSchema).shape,
    adjustments: z.optional(z.partial(z.strictObject(adjustments.shape))),
    custom: z.optional(z.catchall(custom, z.never())),
  })
  .check(
    z.refine((request) => request.method !== 'Custom' || request.custom, {
      path: ['custom'],
      error: 'the Custom method needs fajrAngle, and ishaAngle or ishaMinutes',
    }),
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
  const request = requestSchema.safeParse(json);
  if (!request.success) {
    const faults = request.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'line'}: ${message}`,
    );
    return { error: faults.join('; ') };
  }

  const { date, lat, lon, timezone, elevation = 0, country = '', ...chosen } = request.data;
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
