import * as z from 'zod/mini';

import { instantSchema } from '../schemas';
import { MODES } from './options';
import { TEMPLATE_IDS, type TemplateId } from './templates';

export const sessionSchema = z.object({
  id: z.string(),
  templateId: z.enum(TEMPLATE_IDS),
  mode: z.enum(MODES),
  startedAt: instantSchema,
  completedAt: z.catch(z.optional(instantSchema), undefined),
  stepsDone: z.int().check(z.nonnegative()),
});
export type PracticeSession = z.infer<typeof sessionSchema>;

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
