import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import {
  noticeSchema,
  type NotificationAccess,
  type Notifier,
  type SystemPage,
} from '@/src/core/application/reminders/notifier';
import { REMINDER_SOUNDS, type ReminderSound } from '@/src/core/domain/reminders/reminder';

/** Android fixes a channel's sound for good, even across deletion: a new file needs a new id. */
const CHANNELS: Record<ReminderSound, { id: string; file: string | null }> = {
  adhan: { id: 'adhan-v1', file: 'adhan_notification.wav' },
  beep: { id: 'beep-v1', file: 'beep.wav' },
  silent: { id: 'silent-v1', file: null },
};

/** Only Android 12 and 12L let the user take exact alarms away. */
const EXACT_ALARM_SWITCH_LEVELS = [31, 32];

function noticeIn({ content }: Notifications.NotificationRequest) {
  const notice = v.safeParse(noticeSchema, content.data);
  return notice.success ? notice.output : undefined;
}

function systemPages(): SystemPage[] {
  if (Platform.OS !== 'android') return ['notifications'];
  return EXACT_ALARM_SWITCH_LEVELS.includes(Platform.Version)
    ? ['notifications', 'battery', 'exactAlarms']
    : ['notifications', 'battery'];
}

function iosAccess(ios: NonNullable<Notifications.NotificationPermissionsStatus['ios']>) {
  const { NOT_DETERMINED, DENIED, PROVISIONAL } = Notifications.IosAuthorizationStatus;
  const access: NotificationAccess = { permission: 'granted', hindered: [] };
  if (ios.status === NOT_DETERMINED) access.permission = 'askable';
  else if (ios.status === DENIED) access.permission = 'denied';
  else if (ios.status === PROVISIONAL || !ios.allowsSound) access.hindered = ['adhan', 'beep'];
  return access;
}

/** A channel that the user has blocked or muted does not show in the permission. */
async function hinderedChannels() {
  const { NONE, DEFAULT } = Notifications.AndroidImportance;
  const channels = await Notifications.getNotificationChannelsAsync();
  return REMINDER_SOUNDS.filter((sound) => {
    const channel = channels.find(({ id }) => id === CHANNELS[sound].id);
    if (!channel) return false;
    if (sound === 'silent') return channel.importance === NONE;
    return channel.importance < DEFAULT || channel.sound === null;
  });
}

async function accessFrom(
  answer: Notifications.NotificationPermissionsStatus,
): Promise<NotificationAccess> {
  if (answer.ios) return iosAccess(answer.ios);
  // Android's status is "denied" before the first prompt too, and `granted` can be true while
  // notifications are off. Only the two together tell.
  if (answer.status === 'granted') {
    return { permission: 'granted', hindered: await hinderedChannels() };
  }
  return { permission: !answer.granted && answer.canAskAgain ? 'askable' : 'denied', hindered: [] };
}

export function createSystemNotifier(): Notifier {
  // Without a handler that answers at once, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    needsOpenPage: false,
    systemPages: systemPages(),

    openSystemPage: (page) =>
      page === 'exactAlarms'
        ? Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
            Linking.openSettings(),
          )
        : Linking.openSettings(),

    async registerSounds(names) {
      if (Platform.OS !== 'android') return;
      for (const sound of REMINDER_SOUNDS) {
        const { id, file } = CHANNELS[sound];
        const name = names[sound];
        // A channel made without its file would keep the default tone in later builds too.
        if (!name) continue;
        await Notifications.setNotificationChannelAsync(id, {
          name,
          sound: file,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: file !== null,
          showBadge: false,
        });
      }
    },

    readAccess: async () => accessFrom(await Notifications.getPermissionsAsync()),

    requestAccess: async () =>
      accessFrom(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({ id: request.identifier, notice: noticeIn(request) }));
    },

    async schedule(notice) {
      const channel = CHANNELS[notice.sound];
      await Notifications.scheduleNotificationAsync({
        identifier: notice.id,
        content: {
          title: notice.title,
          body: notice.body,
          sound: channel.file ?? false,
          interruptionLevel: 'timeSensitive',
          // iOS gives back neither the date nor the sound's name.
          data: notice,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: notice.at,
          channelId: channel.id,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async removeAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    listen({ onArrive, onOpen }) {
      function open({ notification }: Notifications.NotificationResponse) {
        // Otherwise the next listener would take this tap for a launch.
        Notifications.clearLastNotificationResponse();
        const notice = noticeIn(notification.request);
        if (notice) onOpen(notice);
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(open),
        Notifications.addNotificationReceivedListener(({ request }) => {
          const notice = noticeIn(request);
          if (notice) onArrive(notice);
        }),
      ];
      const launch = Notifications.getLastNotificationResponse();
      if (launch) open(launch);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
