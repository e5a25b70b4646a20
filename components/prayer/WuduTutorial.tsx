import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useStepPlayer } from '@/hooks/useStepPlayer';
import { useT } from '@/providers/LanguageProvider';
import { WUDU_STEPS } from '@/src/core/domain/prayer/steps';

import { RunEnd } from './RunEnd';
import { StepScreen } from './StepScreen';

/** Next goes at the reader's pace, and Play goes on by itself, for wet hands. */
export function WuduTutorial() {
  const t = useT();
  const { player, state } = useStepPlayer(() => WUDU_STEPS, 'guided');
  const title = t('prayer.wudu.title');

  if (state.status === 'finished') {
    return (
      <RunEnd title={title} heading={t('prayer.wudu.complete')} message={t('prayer.wudu.ready')} />
    );
  }
  return (
    <StepScreen
      title={title}
      player={player}
      state={state}
      mode="guided"
      counter={`${t('prayer.player.step')} ${state.index + 1} / ${WUDU_STEPS.length}`}
    >
      <Section title={t('prayer.wudu.allSteps')}>
        <Card rows>
          {WUDU_STEPS.map(({ action, repeat }, index) => (
            <Row
              key={action}
              title={`${index + 1}. ${t(`prayer.steps.${action}.name`, { surah: '' })}`}
              aria-current={index === state.index}
              accessibilityState={{ selected: index === state.index }}
              icon={index === state.index ? 'chevron-right' : undefined}
              className={index === state.index ? 'bg-wash' : 'bg-card'}
              tone={index === state.index ? 'accent' : 'ink'}
              trailing={<Txt tone="muted">{repeat}×</Txt>}
              onPress={() => player.goTo(index)}
            />
          ))}
        </Card>
      </Section>
    </StepScreen>
  );
}
