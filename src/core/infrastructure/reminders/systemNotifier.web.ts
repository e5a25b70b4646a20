import type {
  Notice,
  NoticeListener,
  NotificationAccess,
  Notifier,
} from '@/src/core/application/reminders/notifier';

/** Timers stand still while a computer sleeps, so the clock is read again this often. */
const CHECK_EVERY_MS = 15_000;

/** A hidden tab's timers can run a minute late. Much later, a reminder would mislead. */
const MAX_LATE_MS = 120_000;

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

/** Safari on a phone has no notifications. The page still rings, which needs no permission. */
const canNotify = () => typeof Notification !== 'undefined';

const accessFrom = (permission: NotificationPermission): NotificationAccess => ({
  permission: PERMISSIONS[permission],
  hindered: [],
});

export function createSystemNotifier(): Notifier {
  const pending = new Map<string, Notice>();
  const shown = new Map<string, Notification>();
  const listeners = new Set<NoticeListener>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(notice: Notice) {
    listeners.forEach(({ onArrive }) => onArrive(notice));
    try {
      const { id, title, body, sound } = notice;
      // A page that has not been touched may not play sound, so the system's tone stands in.
      const silent = sound === 'silent' || navigator.userActivation.hasBeenActive;
      const notification = new Notification(title, { body, tag: id, silent });
      notification.onclose = () => shown.delete(id);
      notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach(({ onOpen }) => onOpen(notice));
      };
      shown.set(id, notification);
    } catch {
      // Phones' browsers refuse a page's own notifications. The page has shown it already.
    }
  }

  function showDue() {
    const now = Date.now();
    let wait = CHECK_EVERY_MS;
    for (const notice of [...pending.values()]) {
      if (notice.at > now) {
        wait = Math.min(wait, notice.at - now);
        continue;
      }
      pending.delete(notice.id);
      if (now - notice.at <= MAX_LATE_MS) show(notice);
      else listeners.forEach(({ onMiss }) => onMiss());
    }
    clearTimeout(timer);
    if (pending.size > 0) timer = setTimeout(showDue, wait);
  }

  return {
    needsOpenPage: true,
    systemPages: [],
    openSystemPage: async () => {},
    registerSounds: async () => {},

    readAccess: async () => accessFrom(canNotify() ? Notification.permission : 'granted'),
    requestAccess: async () =>
      accessFrom(canNotify() ? await Notification.requestPermission() : 'granted'),

    async listPending() {
      // A reschedule must not cancel one that a slowed timer has yet to show.
      showDue();
      return [...pending.values()].map((notice) => ({ id: notice.id, notice }));
    },

    async schedule(notice) {
      pending.set(notice.id, notice);
      showDue();
    },

    cancel: async (id) => void pending.delete(id),

    async removeAll() {
      pending.clear();
      shown.forEach((notification) => notification.close());
    },

    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
