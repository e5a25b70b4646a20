import * as z from 'zod/mini';

import { findZone } from '../calendar/zones';

const between = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));

export const placeSchema = z.object({
  id: z.string(),
  source: z.enum(['gps', 'search']),
  name: z.string(),
  region: z.string(),
  /** ISO 3166 code, or empty far from any listed city. */
  country: z.string(),
  lat: between(-90, 90),
  lon: between(-180, 180),
  elevation: between(-500, 9000),
  timezone: z.string().check(z.refine((name) => findZone(name) !== undefined)),
  updatedAt: z.number(),
});

export type Place = z.infer<typeof placeSchema>;
