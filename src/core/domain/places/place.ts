import * as v from 'valibot';

import { findZone } from '../calendar/zones';
import { numberIn, savedAtSchema } from '../schemas';

export const countrySchema = v.pipe(v.string(), v.regex(/^([A-Z]{2})?$/));
export const zoneNameSchema = v.pipe(
  v.string(),
  v.check((name) => findZone(name) !== undefined, 'expected an IANA zone, such as Europe/Paris'),
);

/** A fault in what the times depend on costs the place, and one in its description does not. */
export const placeSchema = v.object({
  id: v.string(),
  source: v.picklist(['gps', 'search']),
  name: v.string(),
  region: v.fallback(v.string(), ''),
  /** ISO 3166 code, or empty far from any listed city. */
  country: v.fallback(countrySchema, ''),
  lat: numberIn({ min: -90, max: 90 }),
  lon: numberIn({ min: -180, max: 180 }),
  elevation: numberIn({ min: -500, max: 9000 }),
  timezone: zoneNameSchema,
  updatedAt: savedAtSchema,
});

export type Place = v.InferOutput<typeof placeSchema>;
