import * as z from 'zod/mini';

import { placeSchema } from '../../domain/places/place';
import { defineRecord } from '../storage/record';

export const placeRecord = defineRecord({
  key: 'place',
  schema: z.nullable(placeSchema),
  initial: null,
});
