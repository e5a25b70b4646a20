import * as v from 'valibot';

import { LANGUAGES } from '../domain/language';
import { instantSchema } from '../domain/schemas';
import { defineRecord } from './storage/record';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;

export const preferencesRecord = defineRecord({
  key: 'preferences',
  schema: v.object({
    /** Null follows the device. */
    language: v.nullable(v.picklist(LANGUAGES)),
    theme: v.picklist(THEME_CHOICES),
    disclaimerAcceptedAt: v.nullable(instantSchema),
  }),
  initial: { language: null, theme: 'system', disclaimerAcceptedAt: null },
});
