import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';

import { typefaceHook } from '@/hooks/typefaceHook';
import { usePalette } from '@/providers/PaletteProvider';

import type { Tone } from './Txt';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const useIconFont = typefaceHook(Feather.font);

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'ink' }: Props) {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={palette[tone]} />;
});
