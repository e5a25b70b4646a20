/**
 * A stand-in for expo-notifications 57, written from its Swift and Kotlin sources. It keeps the
 * habits of each system that make reminders go wrong.
 */
const IOS_STATUS = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3, EPHEMERAL: 4 };
const IMPORTANCE = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const IOS_LIMIT = 64;

type Loose = Record<string, any>;

class FakePhone {
  now = Date.UTC(2027, 0, 6, 12);
  permission: 'unasked' | 'granted' | 'refusedOnce' | 'denied' | 'provisional' | 'switchedOff';
  answersPrompt = true;
  allowsSound = true;
  prompts = 0;
  soundFiles = ['adhan_notification.wav', 'beep.wav'];
  inForeground = false;

  channels = new Map<string, Loose>();
  requests = new Map<string, Loose>();
  /** The instants at which the system will really fire. On Android the list can outlive them. */
  alarms = new Map<string, number>();
  shown: Loose[] = [];

  handler?: Loose;
  lastResponse: Loose | null = null;
  listeners = { received: new Set<Function>(), response: new Set<Function>() };
  /** Runs before every asynchronous call, to delay it or make it fail. */
  intercept: (call: string, id?: string) => unknown = () => {};

  constructor(
    readonly os: 'ios' | 'android',
    readonly apiLevel = 34,
  ) {
    this.permission = os === 'android' && apiLevel < 33 ? 'granted' : 'unasked';
  }

  forceStop() {
    if (this.os === 'android') this.alarms.clear();
  }

  async advanceTo(instant: number) {
    const due = [...this.alarms].filter(([, at]) => at <= instant).sort((a, b) => a[1] - b[1]);
    for (const [id, at] of due) {
      const request = this.requests.get(id)!;
      this.now = at;
      this.remove(id);
      await this.deliver(request);
    }
    this.now = instant;
  }

  tap(shown: Loose) {
    const response = { notification: { request: shown.request } };
    this.lastResponse = response;
    this.listeners.response.forEach((listener) => listener(response));
  }

  remove(id: string) {
    this.requests.delete(id);
    this.alarms.delete(id);
  }

  /** What is heard: a file's name, the system's own tone, or nothing. */
  soundOf({ content, trigger }: Loose) {
    if (content.sound === false) return null;
    if (this.os === 'ios' || this.apiLevel < 26) return this.resolveSound(content.sound);
    const channel = this.channels.get(trigger.channelId);
    return channel ? channel.file : 'default tone';
  }

  resolveSound(name?: string) {
    return name && this.soundFiles.includes(name) ? name : 'default tone';
  }

  /** As the module gives a request back. */
  readBack({ identifier, content, trigger }: Loose) {
    return {
      identifier,
      content: JSON.parse(JSON.stringify({ ...content, sound: content.sound ? 'custom' : null })),
      trigger:
        this.os === 'ios'
          ? { type: 'timeInterval', seconds: (trigger.date - this.now) / 1000 }
          : { type: 'date', value: trigger.date, channelId: trigger.channelId },
    };
  }

  permissionAnswer() {
    const { permission } = this;
    const granted = permission === 'granted';
    if (this.os === 'ios') {
      const { NOT_DETERMINED, PROVISIONAL, AUTHORIZED, DENIED } = IOS_STATUS;
      const known: Loose = {
        unasked: NOT_DETERMINED,
        provisional: PROVISIONAL,
        granted: AUTHORIZED,
      };
      const status = known[permission] ?? DENIED;
      return {
        status: granted ? 'granted' : status === DENIED ? 'denied' : 'undetermined',
        granted,
        canAskAgain: status !== DENIED,
        ios: { status, allowsSound: permission === 'unasked' ? null : granted && this.allowsSound },
      };
    }
    const prompts = this.apiLevel >= 33;
    return {
      status: granted ? 'granted' : 'denied',
      granted: granted || (prompts && permission === 'switchedOff'),
      canAskAgain: prompts ? permission !== 'denied' : granted,
      android: {},
    };
  }

  prompt() {
    const isAndroid = this.os === 'android';
    if (isAndroid && (this.apiLevel < 33 || this.channels.size === 0)) return;
    if (!['unasked', 'refusedOnce', 'provisional'].includes(this.permission)) return;
    this.prompts++;
    if (this.answersPrompt) this.permission = 'granted';
    else this.permission = isAndroid && this.permission === 'unasked' ? 'refusedOnce' : 'denied';
  }

  private async deliver(stored: Loose) {
    if (!['granted', 'provisional'].includes(this.permission)) return;
    if (this.channels.get(stored.trigger.channelId)?.importance === IMPORTANCE.NONE) return;
    const request = this.readBack(stored);
    let sound = this.soundOf(stored);
    if (this.inForeground) {
      this.listeners.received.forEach((listener) => listener({ request }));
      const behaviour = await this.handler?.handleNotification({ request });
      if (!behaviour?.shouldShowBanner) return;
      if (!behaviour.shouldPlaySound) sound = null;
    }
    this.shown.push({ id: stored.identifier, at: this.now, ...stored.content, sound, request });
  }
}

let phone = new FakePhone('ios');

export function switchOn(...model: ConstructorParameters<typeof FakePhone>) {
  phone = new FakePhone(...model);
  return phone;
}

const subscribe = (listeners: Set<Function>, listener: Function) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const expoNotifications = {
  IosAuthorizationStatus: IOS_STATUS,
  AndroidImportance: IMPORTANCE,
  SchedulableTriggerInputTypes: { DATE: 'date' },

  setNotificationHandler: (handler: Loose) => (phone.handler = handler),
  addNotificationReceivedListener: (fn: Function) => subscribe(phone.listeners.received, fn),
  addNotificationResponseReceivedListener: (fn: Function) =>
    subscribe(phone.listeners.response, fn),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),

  async getPermissionsAsync() {
    await phone.intercept('permissions');
    return phone.permissionAnswer();
  },

  async requestPermissionsAsync() {
    await phone.intercept('prompt');
    phone.prompt();
    return phone.permissionAnswer();
  },

  async setNotificationChannelAsync(id: string, { name, sound, importance }: Loose) {
    await phone.intercept('channel', id);
    if (phone.os === 'ios' || phone.apiLevel < 26) return;
    const file = sound === null ? null : phone.resolveSound(sound);
    phone.channels.set(id, { id, file, importance, ...phone.channels.get(id), name });
  },

  getNotificationChannelsAsync: async () =>
    [...phone.channels.values()].map((channel) => ({
      ...channel,
      sound: channel.file && 'custom',
    })),

  async scheduleNotificationAsync(request: Loose) {
    const { identifier = String(Math.random()), trigger } = request;
    await phone.intercept('schedule', identifier);
    const isIos = phone.os === 'ios';
    const at = isIos ? Math.floor(trigger.date / 1000) * 1000 : trigger.date;
    if (at <= phone.now) {
      if (isIos) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
      phone.remove(identifier);
    } else if (!isIos || phone.requests.has(identifier) || phone.requests.size < IOS_LIMIT) {
      phone.requests.set(identifier, { ...request, identifier });
      phone.alarms.set(identifier, at);
    }
    return identifier;
  },

  async getAllScheduledNotificationsAsync() {
    await phone.intercept('list');
    // Neither system promises an order.
    return [...phone.requests.values()].reverse().map((request) => phone.readBack(request));
  },

  async cancelScheduledNotificationAsync(id: string) {
    await phone.intercept('cancel', id);
    phone.remove(id);
  },

  async cancelAllScheduledNotificationsAsync() {
    await phone.intercept('cancelAll');
    [...phone.requests.keys()].forEach((id) => phone.remove(id));
  },

  dismissAllNotificationsAsync: async () => void (phone.shown = []),
};
