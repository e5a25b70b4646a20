import type { Notice, Notifier } from './notifier';

export const TEST_NOTICE_ID = 'test';

/** iOS silently drops whatever is pending beyond this. One place is kept for the test reminder. */
const MAX_PENDING = 64;

/** iOS rejects an instant that passes on the way to it, and Android drops the entry. */
const MIN_LEAD_MS = 3_000;

const fingerprint = ({ id, at, title, body, sound, prayer }: Notice) =>
  JSON.stringify([id, at, title, body, sound, prayer?.at]);

/**
 * Makes the pending notices equal to `plan` (soonest first), and tells whether that fully worked.
 * What is out of date goes first, so stopping at any point can leave a gap but nothing wrong.
 */
export async function replacePending(
  notifier: Notifier,
  plan: Notice[],
  { now, isSuperseded }: { now(): number; isSuperseded(): boolean },
): Promise<boolean> {
  const wanted = plan.slice(0, MAX_PENDING - 1);
  const fingerprints = new Set(wanted.map(fingerprint));
  const isWanted = (notice?: Notice) => notice && fingerprints.has(fingerprint(notice));
  const findStrays = async () =>
    (await notifier.listPending()).filter(({ id, notice }) =>
      id === TEST_NOTICE_ID ? !notice || notice.at <= now() - MIN_LEAD_MS : !isWanted(notice),
    );

  try {
    await Promise.all((await findStrays()).map(({ id }) => notifier.cancel(id)));
  } catch {
    // Better to lose a test reminder than to leave one at a wrong time.
    await notifier.removeAll();
  }

  let complete = true;
  // Even those already listed: after a force stop Android lists alarms that it no longer has.
  for (const notice of wanted) {
    if (isSuperseded()) return false;
    if (notice.at - now() < MIN_LEAD_MS) continue;
    await notifier.schedule(notice).catch(() => (complete = false));
  }
  return complete;
}
