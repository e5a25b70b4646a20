import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/providers/PaletteProvider';
import type { Aim } from '@/src/core/domain/qibla/heading';

import { CompassRose } from './CompassRose';
import { DIAL_BOX } from './dialGeometry';
import { KaabaMarker } from './KaabaMarker';

interface Props {
  bearing: number;
  /** The phone's heading, which the rose turns against. */
  turned: Animated.Value;
  /** Missing while there is no heading, when north stays at the top. */
  aim?: Aim;
  label: string;
}

export function CompassDial({ bearing, turned, aim, label }: Props) {
  const { accent, ink } = usePalette();
  const [rotate, rotateBack] = useMemo(() => {
    const perTurn = (angle: string) =>
      turned.interpolate({ inputRange: [0, 360], outputRange: ['0deg', angle] });
    return [perTurn('-360deg'), perTurn('360deg')] as const;
  }, [turned]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="aspect-square w-full max-w-[360px] self-center overflow-hidden"
    >
      <Animated.View
        testID="qibla-rose"
        style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
      >
        <CompassRose bearing={bearing} facing={aim === 'facing'} />
        <KaabaMarker bearing={bearing} rotate={rotateBack} />
      </Animated.View>
      {aim && (
        <Svg width="100%" height="100%" viewBox={DIAL_BOX}>
          <Path d="M-8-160H8L0-149Z" fill={aim === 'facing' ? accent : ink} />
        </Svg>
      )}
    </View>
  );
}
