import * as v from 'valibot';

import { DEFAULT_OPTIONS, prayerOptionsSchema } from '../../domain/prayer/options';
import { sessionSchema } from '../../domain/prayer/sessions';
import { defineRecord } from '../storage/record';

export const prayerOptionsRecord = defineRecord({
  key: 'prayerOptions',
  schema: prayerOptionsSchema,
  initial: DEFAULT_OPTIONS,
});

export const sessionsRecord = defineRecord({
  key: 'practiceSessions',
  schema: v.array(sessionSchema),
  initial: [],
});
