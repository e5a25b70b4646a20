import * as v from 'valibot';

import { instantSchema } from '../schemas';
import { MODES } from './options';
import { TEMPLATE_IDS, type TemplateId } from './templates';

export const sessionSchema = v.object({
  id: v.string(),
  templateId: v.picklist(TEMPLATE_IDS),
  mode: v.picklist(MODES),
  startedAt: instantSchema,
  completedAt: v.fallback(v.optional(instantSchema), undefined),
  stepsDone: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});
export type PracticeSession = v.InferOutput<typeof sessionSchema>;

export const RECENT_SESSIONS = 200;

/** The history, newest first, with this run in it once. Each prayer's latest run outlives the cap. */
export function withSession(
  history: readonly PracticeSession[],
  session: PracticeSession,
): PracticeSession[] {
  const all = [session, ...history.filter(({ id }) => id !== session.id)];
  return all.filter((each, i) => i < RECENT_SESSIONS || each === lastSession(all, each.templateId));
}

/** A prayer that was opened and closed again was not practised. */
export const lastSession = (history: readonly PracticeSession[], templateId: TemplateId) =>
  history.find((session) => session.templateId === templateId && session.stepsDone > 0);
