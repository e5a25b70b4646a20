import * as v from 'valibot';

import { LONGEST_DRAFT } from '@/src/core/domain/quran/note';
import { TRANSLATIONS } from '@/src/core/domain/quran/translations';
import { verseExists } from '@/src/core/domain/quran/verses';
import { savedAtSchema } from '@/src/core/domain/schemas';

import { defineRecord } from '../storage/record';

export const verseFields = { surah: v.number(), ayah: v.number() };

/** The chosen translation's id. Null follows the app's language. */
export const translationRecord = defineRecord({
  key: 'translation',
  schema: v.nullable(v.picklist(TRANSLATIONS.map(({ id }) => id))),
  initial: null,
});

export const readingPositionRecord = defineRecord({
  key: 'readingPosition',
  schema: v.nullable(
    v.pipe(
      v.object({ ...verseFields, updatedAt: savedAtSchema }),
      v.check((position) => verseExists(position)),
    ),
  ),
  initial: null,
});

/** Notes still being typed, which outlive a browser's back button, a reload or a kill. */
export const noteDraftsRecord = defineRecord({
  key: 'noteDrafts',
  schema: v.array(
    v.pipe(
      v.object({ ...verseFields, note: v.pipe(v.string(), v.maxLength(LONGEST_DRAFT)) }),
      v.check((draft) => verseExists(draft)),
    ),
  ),
  initial: [],
});
