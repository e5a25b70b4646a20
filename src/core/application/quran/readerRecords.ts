import * as z from 'zod/mini';

import { verseExists } from '@/src/core/domain/quran/verses';

import { defineRecord } from '../storage/record';

/** The chosen translation's id. Null follows the app's language. */
export const translationRecord = defineRecord({
  key: 'translation',
  schema: z.nullable(z.string()),
  initial: null,
});

export const readingPositionRecord = defineRecord({
  key: 'readingPosition',
  schema: z.nullable(
    z
      .object({ surah: z.number(), ayah: z.number(), updatedAt: z.number() })
      .check(z.refine(verseExists)),
  ),
  initial: null,
});
