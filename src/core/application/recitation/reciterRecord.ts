import * as z from 'zod/mini';

import { defineRecord } from '@/src/core/application/storage/record';
import { BUNDLED_RECITER, RECITERS } from '@/src/core/domain/recitation/reciters';

export const reciterRecord = defineRecord({
  key: 'reciter',
  schema: z.enum(RECITERS.map(({ id }) => id)),
  initial: BUNDLED_RECITER.id,
});
