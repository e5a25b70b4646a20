import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';

import { usePalette } from '@/providers/PaletteProvider';

import type { Tone } from './Txt';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={palette[tone]} />
    </View>
  );
}
