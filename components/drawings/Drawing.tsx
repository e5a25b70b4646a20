import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { DRAWING_PALETTES } from '@/constants/drawingPalette';
import { usePalette, useScheme } from '@/providers/PaletteProvider';

import { PenContext } from './pen';

export interface DrawingProps {
  /** The width and height, in points. */
  size: number;
  /** What a screen reader says in place of the picture. */
  label: string;
}

/** The square sheet that a scene is drawn on, in the colours of the theme. */
export function Drawing({ size, label, children }: DrawingProps & { children: ReactNode }) {
  const { accent, card } = usePalette();
  const materials = DRAWING_PALETTES[useScheme()];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-2xl bg-wash"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 800 800">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <PenContext value={{ materials, accent, card, zoom: 1 }}>{children}</PenContext>
        </G>
      </Svg>
    </View>
  );
}
