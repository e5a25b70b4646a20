import * as v from 'valibot';

import type { Zone } from '../../domain/calendar/zones';
import { zoneNameSchema } from '../../domain/places/place';
import { integerIn } from '../../domain/schemas';
import { defineRecord } from '../storage/record';

const MINUTES_A_DAY = 24 * 60;

/** Which clock is right, for as long as the phone's and the bundled rules differ by `gap` minutes. */
export const clockAnswerRecord = defineRecord({
  key: 'clock-answer',
  schema: v.nullable(
    v.object({
      zone: zoneNameSchema,
      gap: integerIn({ min: -MINUTES_A_DAY, max: MINUTES_A_DAY }),
      follow: v.picklist(['phone', 'bundled']),
    }),
  ),
  initial: null,
});

export interface ClockDispute {
  bundled: Zone;
  phone: Zone;
  gap: number;
  /** Undefined until the user has said. */
  follow?: 'phone' | 'bundled';
}

export function clockDispute(
  bundled: Zone,
  phone: Zone,
  gap: number,
  answer: typeof clockAnswerRecord.initial,
): ClockDispute {
  const answered = answer?.zone === bundled.name && answer.gap === gap;
  return { bundled, phone, gap, follow: answered ? answer.follow : undefined };
}
