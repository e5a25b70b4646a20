import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { DeadEnd } from '@/components/navigation/DeadEnd';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { usePracticeSession } from '@/hooks/usePracticeSession';
import { useStepPlayer } from '@/hooks/useStepPlayer';
import { durationText } from '@/lib/formats';
import { prayerName } from '@/lib/prayerNames';
import { useT } from '@/providers/LanguageProvider';
import { buildSteps } from '@/src/core/domain/prayer/buildSteps';
import { optionsFromLink, type PrayerOptions } from '@/src/core/domain/prayer/options';
import { TEMPLATES } from '@/src/core/domain/prayer/templates';

import { PlayerMenu } from './PlayerMenu';
import { RunEnd } from './RunEnd';
import { StepScreen } from './StepScreen';

export function LinkedPrayer() {
  const t = useT();
  const options = optionsFromLink(useLocalSearchParams());
  if (!options) return <DeadEnd message={t('prayer.player.badLink')} />;
  return <PrayerRun key={JSON.stringify(options)} options={options} />;
}

function PrayerRun({ options }: { options: PrayerOptions }) {
  const t = useT();
  const { player, state } = useStepPlayer(() => buildSteps(options), options.mode);
  const { startedAt, completedAt = startedAt } = usePracticeSession(player, options);
  useEffect(() => player.play(), [player]);
  // Kept, so that a step does not redraw the title bar.
  const menu = useMemo(() => <PlayerMenu player={player} />, [player]);

  const title = prayerName(options.prayer, t);
  const { rakahs } = TEMPLATES[options.prayer];
  const step = state.steps[state.index];

  if (state.status === 'finished' || !step) {
    const seconds = Math.max(0, Math.round((completedAt - startedAt) / 1000));
    const facts = [
      [t('prayer.summary.rakahs'), rakahs],
      [t('prayer.hub.mode'), t(`prayer.modes.${options.mode}`)],
      [t('prayer.summary.steps'), state.stepsDone],
      [t('prayer.summary.time'), durationText(seconds, t)],
    ] as const;
    return (
      <RunEnd title={title} heading={t('prayer.summary.title')} message={t('prayer.summary.wish')}>
        <Card rows>
          {facts.map(([name, value]) => (
            <Row key={name} title={name} trailing={<Txt tone="muted">{value}</Txt>} />
          ))}
        </Card>
      </RunEnd>
    );
  }

  return (
    <StepScreen
      title={title}
      player={player}
      state={state}
      mode={options.mode}
      counter={
        step.rakah
          ? `${t('prayer.player.rakah')} ${step.rakah} / ${rakahs}`
          : t('prayer.hub.before')
      }
      menu={menu}
    />
  );
}
