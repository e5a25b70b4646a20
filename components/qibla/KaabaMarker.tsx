import { Animated } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { PALETTES } from '@/constants/palette';
import { usePalette } from '@/providers/PaletteProvider';

import { onDial } from './dialGeometry';

/** In percent of the dial's width. */
const SIZE = 13.2;
const FROM_PIVOT = 39.7;

interface Props {
  bearing: number;
  /** Undoes the dial's turn, so that the Kaaba always stands upright. */
  rotate: Animated.AnimatedInterpolation<string | number>;
}

/** Dark cloth and a gold band on white, in either theme. */
export function KaabaMarker({ bearing, rotate }: Props) {
  const { accent, onHero, sun } = usePalette();
  const [x, y] = onDial(bearing, FROM_PIVOT);
  return (
    <Animated.View
      style={{
        position: 'absolute',
        left: `${50 + x - SIZE / 2}%`,
        top: `${50 + y - SIZE / 2}%`,
        width: `${SIZE}%`,
        height: `${SIZE}%`,
        transform: [{ rotate }],
      }}
    >
      <Svg width="100%" height="100%" viewBox="-21 -21 42 42">
        <Circle r={19.5} fill={onHero} stroke={accent} strokeWidth={3} />
        <Path d="M0-12 10.5-8.5V8L0 12-10.5 8V-8.5Z" fill={PALETTES.dark.page} />
        <Path d="M0-12 10.5-8.5 0-5-10.5-8.5Z" fill={PALETTES.light.muted} />
        <Path d="M-10.5-4.5 0-1 10.5-4.5" fill="none" stroke={sun} strokeWidth={2} />
        <Path d="M4 2.5 7.5 1.3V7.3L4 8.6Z" fill={sun} />
      </Svg>
    </Animated.View>
  );
}
