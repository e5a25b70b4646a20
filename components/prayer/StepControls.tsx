import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/providers/LanguageProvider';
import type { StepPlayer } from '@/src/core/application/prayer/stepPlayer';
import type { Mode } from '@/src/core/domain/prayer/options';

interface Props {
  player: StepPlayer;
  mode: Mode;
  playing: boolean;
  playable: boolean;
  first: boolean;
}

export const StepControls = memo(function StepControls({
  player,
  mode,
  playing,
  playable,
  first,
}: Props) {
  const t = useT();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <IconButton
        kind="quiet"
        icon="skip-back"
        label={t('prayer.player.previous')}
        disabled={first}
        onPress={player.previous}
      />
      <IconButton
        kind="quiet"
        icon="rotate-ccw"
        label={t('prayer.player.repeat')}
        disabled={!playable}
        onPress={player.repeat}
      />
      <IconButton
        kind={mode === 'guided' ? 'filled' : 'quiet'}
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'prayer.player.pause' : 'prayer.player.play')}
        disabled={!playable}
        onPress={playing ? player.pause : player.play}
      />
      <Button
        kind={mode === 'guided' ? 'quiet' : 'filled'}
        label={t('prayer.player.next')}
        className="grow"
        onPress={player.next}
      />
    </View>
  );
});
