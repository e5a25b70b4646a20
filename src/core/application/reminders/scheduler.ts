import { observed } from '../observed';
import type { Notice, NotificationAccess, Notifier, SoundNames } from './notifier';
import { replacePending, TEST_NOTICE_ID } from './replacePending';

/** Long enough to lock the phone, which is the case worth testing. */
export const TEST_DELAY_SECONDS = 10;

interface ScheduleStatus {
  /** Missing until the system has first answered. */
  access?: NotificationAccess;
  /** What the system says it holds, soonest first. Missing until it has first been read. */
  pending?: Notice[];
  /** The last attempt could not set every reminder. */
  failed: boolean;
}

interface ScheduleRequest {
  soundNames: SoundNames;
  /** Called when the request's turn comes, so that it plans from the time then. */
  plan(now: number): Notice[];
}

/** The only writer of pending notifications: one job at a time, and the newest plan wins. */
export function createReminderScheduler(notifier: Notifier, now: () => number) {
  const status = observed<ScheduleStatus>({ failed: false });
  let queue: Promise<unknown> = Promise.resolve();
  let newestRequest = 0;
  let erasures = 0;

  const report = (change: Partial<ScheduleStatus>) => status.set({ ...status.get(), ...change });

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  async function readPending() {
    const entries = await notifier.listPending();
    return entries.flatMap(({ notice }) => notice ?? []).sort((a, b) => a.at - b.at);
  }

  async function apply({ soundNames, plan }: ScheduleRequest, isSuperseded: () => boolean) {
    let notices: Notice[] = [];
    let complete: boolean;
    try {
      notices = plan(now());
      const access = await notifier.readAccess();
      report({ access });
      if (access.permission !== 'granted') notices = [];
      if (notices.length > 0) await notifier.registerSounds(soundNames);
    } finally {
      // Runs after a failure too, so that reminders for an earlier place or setting never stay.
      complete = await replacePending(notifier, notices, { now, isSuperseded });
    }
    return complete;
  }

  return {
    status,

    /** Never rejects: a failure shows in the status. */
    reschedule(request: ScheduleRequest): Promise<void> {
      const ticket = ++newestRequest;
      const isSuperseded = () => ticket !== newestRequest;
      return inTurn(async () => {
        if (isSuperseded()) return;
        const complete = await apply(request, isSuperseded).catch(() => false);
        const pending = await readPending().catch(() => undefined);
        if (!isSuperseded()) report({ pending: pending ?? [], failed: !complete || !pending });
      });
    },

    /** Prompts where needed. The prompt can stay open for long, so it does not hold the queue. */
    async obtainAccess(soundNames: SoundNames): Promise<'granted' | 'refused' | 'erased'> {
      const erasuresBefore = erasures;
      await notifier.registerSounds(soundNames);
      const access = await notifier.requestAccess();
      report({ access });
      if (erasures !== erasuresBefore) return 'erased';
      return access.permission === 'granted' ? 'granted' : 'refused';
    },

    sendTest: (content: Pick<Notice, 'title' | 'body' | 'sound'>) =>
      inTurn(async () => {
        const at = now() + TEST_DELAY_SECONDS * 1000;
        await notifier.schedule({ ...content, id: TEST_NOTICE_ID, at });
        report({ pending: await readPending() });
      }),

    /** Stops any reschedule that is waiting or under way, then removes everything. */
    erase(): Promise<void> {
      newestRequest++;
      erasures++;
      return inTurn(async () => {
        await notifier.removeAll();
        report({ pending: [], failed: false });
      });
    },
  };
}
