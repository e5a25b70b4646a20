import * as z from 'zod/mini';

import { findZone } from '../calendar/zones';
import { numberIn, savedAtSchema } from '../schemas';

export const countrySchema = z.string().check(z.regex(/^([A-Z]{2})?$/));
export const zoneNameSchema = z.string().check(z.refine((name) => findZone(name) !== undefined));

/** A fault in what the times depend on costs the place, and one in its description does not. */
export const placeSchema = z.object({
  id: z.string(),
  source: z.enum(['gps', 'search']),
  name: z.string(),
  region: z.catch(z.string(), ''),
  /** ISO 3166 code, or empty far from any listed city. */
  country: z.catch(countrySchema, ''),
  lat: numberIn({ min: -90, max: 90 }),
  lon: numberIn({ min: -180, max: 180 }),
  elevation: numberIn({ min: -500, max: 9000 }),
  timezone: zoneNameSchema,
  updatedAt: savedAtSchema,
});

export type Place = z.infer<typeof placeSchema>;
