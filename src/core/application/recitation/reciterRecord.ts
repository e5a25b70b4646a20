import * as v from 'valibot';

import { defineRecord } from '@/src/core/application/storage/record';
import { BUNDLED_RECITER, RECITERS } from '@/src/core/domain/recitation/reciters';

export const reciterRecord = defineRecord({
  key: 'reciter',
  schema: v.picklist(RECITERS.map(({ id }) => id)),
  initial: BUNDLED_RECITER.id,
});
