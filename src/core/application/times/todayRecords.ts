import * as v from 'valibot';

import { countrySchema } from '../../domain/places/place';
import { defineRecord } from '../storage/record';
import { OTHER_TIME_NAMES } from './otherTimes';

/** The optional rows that Today shows. */
export const otherRowsRecord = defineRecord({
  key: 'other-rows',
  schema: v.array(v.picklist(OTHER_TIME_NAMES)),
  initial: [],
});

/** The offers that the user has answered. */
export const offersRecord = defineRecord({
  key: 'offers',
  schema: v.object({
    /** The country for which the method was last settled; empty if that was without a place. */
    methodCountry: v.nullable(countrySchema),
    /** The place at which the short-night switch was turned down. */
    shortNightsPlace: v.string(),
  }),
  initial: { methodCountry: null, shortNightsPlace: '' },
});
