import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { QiblaCompass } from '@/components/qibla/QiblaCompass';
import { ArabicText } from '@/components/ui/ArabicText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Txt } from '@/components/ui/Txt';
import { useArabicFont } from '@/hooks/useArabicFont';
import { useFollowAlong } from '@/hooks/useFollowAlong';
import { arabicOf } from '@/lib/phraseLines';
import { useT } from '@/providers/LanguageProvider';
import {
  isPlayable,
  type PlayerState,
  type StepPlayer,
} from '@/src/core/application/prayer/stepPlayer';
import type { Mode } from '@/src/core/domain/prayer/options';
import { unheardMs } from '@/src/core/domain/prayer/pacing';
import { passageOf, type AyahRef } from '@/src/core/domain/prayer/phrases';

import { PhraseCard } from './PhraseCard';
import { StepControls } from './StepControls';
import { StepFigure } from './StepFigure';

interface Props extends PropsWithChildren {
  title: string;
  player: StepPlayer;
  state: PlayerState;
  mode: Mode;
  counter: string;
  menu?: ReactNode;
}

const QuietAyah = memo(function QuietAyah({ ayah }: { ayah: AyahRef }) {
  return (
    <ArabicText size={20} tone="muted" centred>
      {arabicOf(ayah)}
    </ArabicText>
  );
});
const quietAyah = (ayah: AyahRef) => <QuietAyah key={ayah} ayah={ayah} />;

/** The drawing and the controls stay in view. The words, then the children, scroll between them. */
export function StepScreen({ title, player, state, mode, counter, menu, children }: Props) {
  const t = useT();
  // The first step has no words, and the font is ready by the second.
  useArabicFont();
  const step = state.steps[state.index];
  const passage = step?.recitation ? passageOf(step.recitation.surah) : [];
  const at = passage.findIndex((ayah) => ayah === step?.phrase);
  const { scrollerProps, onWordsLayout } = useFollowAlong({
    take: state.take,
    continues: at > 0,
    following: mode === 'guided' && state.status === 'playing',
    sayingMs: unheardMs(step?.phrase && arabicOf(step.phrase)),
  });
  if (!step) return null;

  return (
    <Screen
      kind="modal"
      title={title}
      actions={menu}
      scroll={false}
      footer={
        <StepControls
          player={player}
          mode={mode}
          playing={state.status === 'playing'}
          playable={isPlayable(step, mode)}
          first={state.index === 0}
        />
      }
    >
      <View className="flex-row items-center gap-3 px-4 pt-2">
        <Txt testID="counter" variant="label" figures className="max-w-[75%]">
          {counter}
        </Txt>
        <View className="flex-1">
          <ProgressBar
            share={(state.index + 1) / state.steps.length}
            label={t('prayer.player.progress')}
          />
        </View>
      </View>
      <StepFigure
        step={step}
        next={state.steps[state.index + 1]}
        round={state.round}
        unheard={state.unheard}
      />
      <Scroller
        {...scrollerProps}
        className="min-h-32 flex-1 border-y border-line"
        contentContainerClassName="grow select-none gap-2 px-4 py-2"
        testID={`step-${state.index}`}
      >
        <Txt variant={step.phrase ? 'small' : 'body'} className="text-center">
          {t(`prayer.steps.${step.action}.how`)}
        </Txt>
        {passage.slice(0, at).map(quietAyah)}
        <View key={state.take} className="gap-2" onLayout={onWordsLayout}>
          {step.phrase && <PhraseCard phrase={step.phrase} voice={step.recitation?.voice} />}
        </View>
        {passage.slice(at + 1).map(quietAyah)}
        {step.type === 'qibla' && <QiblaCompass />}
        {children}
      </Scroller>
    </Screen>
  );
}
