import * as z from 'zod/mini';

import { LONGEST_DRAFT } from '@/src/core/domain/quran/note';
import { TRANSLATIONS } from '@/src/core/domain/quran/translations';
import { verseExists } from '@/src/core/domain/quran/verses';
import { savedAtSchema } from '@/src/core/domain/schemas';

import { defineRecord } from '../storage/record';

export const verseSchema = z.object({ surah: z.number(), ayah: z.number() });

/** The chosen translation's id. Null follows the app's language. */
export const translationRecord = defineRecord({
  key: 'translation',
  schema: z.nullable(z.enum(TRANSLATIONS.map(({ id }) => id))),
  initial: null,
});

export const readingPositionRecord = defineRecord({
  key: 'readingPosition',
  schema: z.nullable(
    z.extend(verseSchema, { updatedAt: savedAtSchema }).check(z.refine(verseExists)),
  ),
  initial: null,
});

/** Notes still being typed, which outlive a browser's back button, a reload or a kill. */
export const noteDraftsRecord = defineRecord({
  key: 'noteDrafts',
  schema: z.array(
    z
      .extend(verseSchema, { note: z.string().check(z.maxLength(LONGEST_DRAFT)) })
      .check(z.refine(verseExists)),
  ),
  initial: [],
});
