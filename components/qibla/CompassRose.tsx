import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

import { DIAL_BOX, onDial } from './dialGeometry';

const RIM = 132;
const LETTERS = 94;
const CARDINALS = ['north', 'east', 'south', 'west'] as const;

const around = (count: number) => Array.from({ length: count }, (_, step) => (step * 360) / count);

const ticks = (count: number, length: number) =>
  around(count)
    .map((degrees) => `M${onDial(degrees, RIM - 8)}L${onDial(degrees, RIM - 8 - length)}`)
    .join('');

/** The eight-pointed star of two squares. */
const star = (radius: number) =>
  `M${around(16)
    .map((degrees, step) => onDial(degrees, step % 2 ? radius * 0.765 : radius))
    .join('L')}Z`;

/** All that turns: the scale, the north needle, and the pointer to the Kaaba. */
export function CompassRose({ bearing, facing }: { bearing: number; facing: boolean }) {
  const t = useT();
  const { card, wash, line, outline, muted, ink, accent, danger } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_BOX}>
      <Circle
        r={RIM}
        fill={facing ? wash : card}
        stroke={facing ? accent : line}
        strokeWidth={facing ? 4 : 1.5}
      />
      <Path d={ticks(72, 5)} stroke={outline} strokeLinecap="round" />
      <Path d={ticks(12, 10)} stroke={muted} strokeWidth={2} strokeLinecap="round" />
      <Path d={star(72)} fill={facing ? card : wash} />
      <Path d={star(58)} fill="none" stroke={accent} strokeOpacity={0.25} />
      {CARDINALS.map((cardinal, quarter) => (
        <Text
          key={cardinal}
          transform={`rotate(${quarter * 90})`}
          y={-LETTERS + 5}
          textAnchor="middle"
          fontFamily="sans-serif"
          fontSize={15}
          fontWeight="600"
          fill={cardinal === 'north' ? ink : muted}
        >
          {t(`qibla.letters.${cardinal}`)}
        </Text>
      ))}
      <Path d="M0-46 4.5 0H-4.5Z" fill={danger} />
      <Path d="M0 46 4.5 0H-4.5Z" fill={outline} />
      <Path
        d="M0-82 11-58 2.5-62V0H-2.5V-62L-11-58Z"
        transform={`rotate(${bearing})`}
        fill={accent}
        stroke={accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle r={7} fill={card} stroke={accent} strokeWidth={3.5} />
    </Svg>
  );
}
