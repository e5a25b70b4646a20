import * as z from 'zod/mini';

import { countrySchema } from '../../domain/places/place';
import { defineRecord } from '../storage/record';
import { OTHER_TIME_NAMES } from './otherTimes';

/** The optional rows that Today shows. */
export const otherRowsRecord = defineRecord({
  key: 'other-rows',
  schema: z.array(z.enum(OTHER_TIME_NAMES)),
  initial: [],
});

/** The offers that the user has answered. */
export const offersRecord = defineRecord({
  key: 'offers',
  schema: z.object({
    /** The country for which the method was last settled; empty if that was without a place. */
    methodCountry: z.nullable(countrySchema),
    /** The place at which the short-night switch was turned down. */
    shortNightsPlace: z.string(),
  }),
  initial: { methodCountry: null, shortNightsPlace: '' },
});
