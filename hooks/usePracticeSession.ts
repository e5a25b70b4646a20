import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { sessionsRecord } from '@/src/core/application/prayer/records';
import type { StepPlayer } from '@/src/core/application/prayer/stepPlayer';
import type { PrayerOptions } from '@/src/core/domain/prayer/options';
import { withSession, type PracticeSession } from '@/src/core/domain/prayer/sessions';
import { randomId } from '@/src/core/domain/randomId';

import { useRecord } from './useRecord';

/** Stores the run under one id from its start and at every step, so no way of leaving loses it. */
export function usePracticeSession(player: StepPlayer, { prayer, mode }: PrayerOptions) {
  const { clock } = useServices();
  const [sessions, updateSessions] = useRecord(sessionsRecord);
  const [begun] = useState<PracticeSession>(() => ({
    id: randomId(),
    templateId: prayer,
    mode,
    startedAt: clock.now(),
    stepsDone: 0,
  }));

  useEffect(() => {
    let savedSteps: number | undefined;
    function save() {
      const { stepsDone, status } = player.getState();
      if (stepsDone === savedSteps) return;
      savedSteps = stepsDone;
      const completedAt = status === 'finished' ? clock.now() : undefined;
      updateSessions((history) => withSession(history, { ...begun, stepsDone, completedAt }));
    }
    save();
    return player.subscribe(save);
  }, [player, begun, clock, updateSessions]);

  return sessions.find(({ id }) => id === begun.id) ?? begun;
}
