import { Activity, memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PostureDrawing } from '@/components/drawings/PostureDrawing';
import { WuduDrawing } from '@/components/drawings/WuduDrawing';
import { Scroller } from '@/components/ui/Scroller';
import { Txt } from '@/components/ui/Txt';
import { useChangeSpoken } from '@/hooks/useSpoken';
import { useTextScale } from '@/hooks/useTextScale';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { BASMALA } from '@/src/core/domain/prayer/phrases';
import type { Step } from '@/src/core/domain/prayer/steps';
import { surahName } from '@/src/core/domain/quran/surahs';

interface Props {
  step: Step;
  next?: Step;
  round: number;
  unheard: boolean;
}

// On a shorter screen the name stands beside the drawing, to leave room for the words.
const TALL_SCREEN = 720;

// Most steps keep the drawing of the one before, which is then not drawn again.
const StepDrawing = memo(function StepDrawing({
  posture,
  stage,
  size,
}: Pick<Step, 'posture' | 'stage'> & { size: number }) {
  const label = useT()('prayer.player.drawing');
  if (stage) return <WuduDrawing stage={stage} size={size} label={label} />;
  return posture && <PostureDrawing posture={posture} size={size} label={label} />;
});

const sceneOf = ({ posture, stage }: Step) => `${posture} ${stage}`;

export function StepFigure({ step, next, round, unheard }: Props) {
  const t = useT();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const scale = useTextScale();
  const { posture, stage, recitation, phrase, repeat } = step;
  const stacked = height / scale >= TALL_SCREEN || !(posture ?? stage);
  const size = Math.round(stacked ? height / 4 : Math.min(width * 0.42, height / 4));
  // The next drawing is made out of sight while this step lasts.
  const drawn = next && sceneOf(next) !== sceneOf(step) ? [step, next] : [step];
  const name = t(`prayer.steps.${step.action}.name`, {
    surah: recitation && surahName(recitation.surah, language),
  });
  useChangeSpoken(name);
  const notes = [
    recitation &&
      (phrase === BASMALA && recitation.surah !== 1
        ? t('prayer.player.basmala')
        : t('prayer.player.ayah', { ayah: phrase?.split(':')[1] })),
    recitation && t(`prayer.voices.${recitation.voice}`),
    (repeat > 1 || stage) && `${repeat}×`,
    round > 1 && t('prayer.player.round', { round, times: repeat }),
    unheard && t('prayer.player.textOnly'),
  ].filter((note) => typeof note === 'string');

  return (
    // It scrolls only when very large text would leave the words no room.
    <Scroller
      style={{ flexGrow: 0 }}
      contentContainerClassName={`items-center justify-center gap-x-3 gap-y-2 px-4 py-2 ${stacked ? '' : 'flex-row flex-wrap'}`}
    >
      {drawn.map((one) => (
        <Activity key={sceneOf(one)} mode={one === step ? 'visible' : 'hidden'}>
          <StepDrawing posture={one.posture} stage={one.stage} size={size} />
        </Activity>
      ))}
      <View
        className={`max-w-full gap-1 ${stacked ? 'items-center' : 'grow basis-32'}`}
        style={{ minWidth: Math.min(128 * scale, width - 32) }}
      >
        <Txt
          testID="step-name"
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant={stacked ? 'heading' : 'strong'}
          className={stacked ? 'text-center' : ''}
        >
          {name}
        </Txt>
        <View className={`flex-row flex-wrap gap-1 ${stacked ? 'justify-center' : ''}`}>
          {notes.map((note) => (
            <View key={note} className="max-w-full rounded-lg bg-wash px-2.5 py-0.5">
              <Txt variant="label" tone="accent">
                {note}
              </Txt>
            </View>
          ))}
        </View>
      </View>
    </Scroller>
  );
}
