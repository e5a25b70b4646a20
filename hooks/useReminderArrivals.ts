import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Notice } from '@/src/core/application/reminders/notifier';
import { SOUND_CLIPS, wholeAdhanClip } from '@/src/core/domain/reminders/reminder';
import type { PrayerName } from '@/src/core/domain/times/names';

import { useClipPlayer } from './useClipPlayer';

const OFFER_LASTS_MS = 30 * 60_000;

export interface AdhanOffer {
  prayer: PrayerName;
  playing: boolean;
  play(): void;
  stop(): void;
  dismiss(): void;
}

/** Answers a reminder that rings or is tapped, and gives the offer of the whole adhan that follows. */
export function useReminderArrivals(reschedule: () => void): AdhanOffer | undefined {
  const { notifier, clock, clip } = useServices();
  const t = useT();
  const toast = useToast();
  const player = useClipPlayer();
  const [offered, setOffered] = useState<Notice['prayer']>();

  function offerAdhan({ prayer }: Notice) {
    if (!prayer || !clip(wholeAdhanClip(prayer.name))) return;
    // People break their fast on it: never before the time, nor for a notice left from yesterday.
    const since = clock.now() - prayer.at;
    if (since >= 0 && since < OFFER_LASTS_MS) setOffered(prayer);
  }

  function ringInPage({ title, body, sound }: Notice) {
    // Word of a blocked sound would take the reminder's place on the screen.
    const playback =
      sound === 'silent' ? undefined : player.play(SOUND_CLIPS[sound], { failsQuietly: true });
    const stop = { label: t('reminders.stop'), onPress: () => playback?.stop() };
    toast(`${title}\n${body}`, { action: sound === 'adhan' ? stop : undefined });
  }

  const onArrive = useEffectEvent((notice: Notice) => {
    if (notifier.needsOpenPage) ringInPage(notice);
    if (notice.sound === 'adhan') offerAdhan(notice);
    reschedule();
  });

  const onMiss = useEffectEvent(reschedule);

  const onOpen = useEffectEvent((notice: Notice) => {
    // As on a phone, a tap ends the ringing.
    if (player.playing === SOUND_CLIPS.adhan) player.stop();
    if (!notice.prayer) return;
    offerAdhan(notice);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  });

  useEffect(
    () =>
      notifier.listen({
        onArrive: (notice) => onArrive(notice),
        onOpen: (notice) => onOpen(notice),
        onMiss: () => onMiss(),
      }),
    [notifier],
  );

  const playing = player.playing !== undefined;
  useEffect(() => {
    if (!offered || playing) return;
    const timer = setTimeout(() => setOffered(undefined), OFFER_LASTS_MS);
    return () => clearTimeout(timer);
  }, [offered, playing]);

  if (!offered) return undefined;
  const prayer = offered.name;
  return {
    prayer,
    playing,
    stop: player.stop,
    play() {
      const title = t('reminders.offer.title', { prayer: t(`common.times.${prayer}`) });
      // It lasts minutes, in which the screen may lock.
      player.play(wholeAdhanClip(prayer), { lockScreen: { title, artist: t('common.appName') } });
    },
    dismiss() {
      player.stop();
      setOffered(undefined);
    },
  };
}
