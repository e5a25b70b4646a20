import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useChangeSpoken } from '@/hooks/useSpoken';
import { useT } from '@/providers/LanguageProvider';

const ICONS = {
  facing: 'check',
  left: 'rotate-ccw',
  right: 'rotate-cw',
  waiting: 'compass',
  northUp: 'arrow-up',
} as const;

/** One line above the dial that says what to do, in words as well as in colour. */
export function AimCue({ cue }: { cue: keyof typeof ICONS }) {
  const t = useT();
  const tone = cue === 'facing' ? 'onAccent' : 'ink';
  const words = t(`qibla.cue.${cue}`);
  useChangeSpoken(words);
  return (
    <View
      aria-live="polite"
      className={`min-h-11 max-w-full flex-row items-center gap-2 self-center rounded-2xl px-5 py-2 ${cue === 'facing' ? 'bg-accent' : ''}`}
    >
      <Icon name={ICONS[cue]} size={18} tone={tone} />
      <Txt variant="strong" tone={tone} className="shrink">
        {words}
      </Txt>
    </View>
  );
}
