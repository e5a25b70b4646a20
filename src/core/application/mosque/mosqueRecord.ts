import * as v from 'valibot';
import { type CivilDate, isSupportedDate } from '../../domain/calendar/civilDate';
import { MOST_MOSQUE_DAYS, type MosqueDay } from '../../domain/mosque/matchMosque';
import { LONGEST_TYPED_TIME, parseTypedTime } from '../../domain/mosque/typedTime';
import { calculationSchema } from '../../domain/times/calculation';
import { perTime, TIME_NAMES } from '../../domain/times/names';
import { defineRecord } from '../storage/record';

const draftDaySchema = v.object({
  date: v.pipe(v.string(), v.check(isSupportedDate)),
  texts: v.object(
    perTime(() => v.fallback(v.pipe(v.string(), v.maxLength(LONGEST_TYPED_TIME)), '')),
  ),
});

/** One date of a mosque's timetable, as typed. */
export type DraftDay = v.InferOutput<typeof draftDaySchema>;

/** Kept, so that leaving the screen loses nothing and a date of another season can be added later. */
export const mosqueRecord = defineRecord({
  key: 'mosque',
  schema: v.object({
    days: v.pipe(v.array(draftDaySchema), v.maxLength(MOST_MOSQUE_DAYS)),
    /** The last match that was applied, and the settings that it replaced. */
    applied: v.nullable(v.object({ before: calculationSchema, after: calculationSchema })),
  }),
  initial: { days: [], applied: null },
});

export const blankDay = (date: CivilDate): DraftDay => ({ date, texts: perTime(() => '') });

export const isBlank = ({ texts }: DraftDay) => TIME_NAMES.every((name) => !texts[name].trim());

type DraftFault = 'nothingTyped' | 'badTime' | 'repeatedDate';

/** The days that a match takes, or what stands in its way. Blank fields and days are left out. */
export function readDraft(draft: DraftDay[]): MosqueDay[] | DraftFault {
  const days: MosqueDay[] = [];
  for (const { date, texts } of draft.filter((day) => !isBlank(day))) {
    if (days.some((day) => day.date === date)) return 'repeatedDate';
    const times: MosqueDay['times'] = {};
    for (const name of TIME_NAMES.filter((time) => texts[time].trim())) {
      const time = parseTypedTime(texts[name]);
      if (typeof time === 'string') return 'badTime';
      times[name] = time;
    }
    days.push({ date, times });
  }
  return days.length ? days : 'nothingTyped';
}
