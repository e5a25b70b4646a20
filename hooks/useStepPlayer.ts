import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { arabicOf } from '@/lib/phraseLines';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import { createStepPlayer } from '@/src/core/application/prayer/stepPlayer';
import type { Mode } from '@/src/core/domain/prayer/options';
import type { Step } from '@/src/core/domain/prayer/steps';

/** One run through the steps, paused at first, and again whenever its screen or the app is left. */
export function useStepPlayer(stepsOfRun: () => readonly Step[], mode: Mode) {
  const t = useT();
  const toast = useToast();
  const services = useServices();
  const [player] = useState(() =>
    createStepPlayer({
      steps: stepsOfRun(),
      mode,
      audio: services,
      arabicOf,
      onAudioUnavailable: () => toast(t('common.audioUnavailable')),
    }),
  );
  const state = useSyncExternalStore(player.subscribe, player.getState);

  useFocusEffect(useCallback(() => player.pause, [player]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') player.pause();
    });
    return () => {
      subscription.remove();
      player.stop();
    };
  }, [player]);

  const handsFree = mode === 'guided' && (state.status === 'playing' || state.status === 'waiting');
  const { wakeLock } = services;
  useEffect(() => (handsFree ? wakeLock.hold() : undefined), [handsFree, wakeLock]);

  return { player, state };
}
