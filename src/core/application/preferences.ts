import * as z from 'zod/mini';

import { LANGUAGES } from '../domain/language';
import { instantSchema } from '../domain/schemas';
import { defineRecord } from './storage/record';

export const THEME_CHOICES = ['light', 'dark', 'system'] as const;

export const preferencesRecord = defineRecord({
  key: 'preferences',
  schema: z.object({
    /** Null follows the device. */
    language: z.nullable(z.enum(LANGUAGES)),
    theme: z.enum(THEME_CHOICES),
    disclaimerAcceptedAt: z.nullable(instantSchema),
  }),
  initial: { language: null, theme: 'system', disclaimerAcceptedAt: null },
});
