import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useObserved } from '@/hooks/useObserved';
import type { Recitation } from '@/hooks/useRecitation';
import { twoDigits } from '@/lib/formats';
import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

/** "4:05", or "2:04:05" in a long surah. */
function elapsedText(seconds: number) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

export function SeekBar({ recitation }: { recitation: Recitation }) {
  const t = useT();
  const palette = usePalette();
  const position = useObserved(recitation.position);
  // While the thumb is held it follows the finger, not the sound.
  const [held, setHeld] = useState<number>();
  const length = Math.floor(recitation.seconds);
  const shown = Math.floor(held ?? position);

  return (
    <View className="flex-row items-center gap-2 px-2">
      <Txt variant="caption" tone="muted" figures>
        {elapsedText(shown)}
      </Txt>
      <Slider
        style={{ flex: 1, height: 44 }}
        aria-label={t('recitation.position')}
        aria-valuemin={0}
        aria-valuemax={length}
        aria-valuenow={shown}
        aria-valuetext={elapsedText(shown)}
        disabled={length === 0}
        maximumValue={Math.max(1, length)}
        value={held ?? position}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        onSlidingStart={setHeld}
        // A screen reader changes the value without holding the thumb.
        onValueChange={held === undefined ? recitation.seek : setHeld}
        onSlidingComplete={(seconds) => {
          recitation.seek(seconds);
          setHeld(undefined);
        }}
      />
      <Txt variant="caption" tone="muted" figures>
        {elapsedText(length)}
      </Txt>
    </View>
  );
}
