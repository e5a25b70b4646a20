import * as v from 'valibot';

import { placeSchema } from '../../domain/places/place';
import { defineRecord } from '../storage/record';

export const placeRecord = defineRecord({
  key: 'place',
  schema: v.nullable(placeSchema),
  initial: null,
});
