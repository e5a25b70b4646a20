import { Platform, type TextProps } from 'react-native';

import { ARABIC_FONT, useArabicFont } from '@/hooks/useArabicFont';
import { useTextScale } from '@/hooks/useTextScale';

import { Txt, type Tone } from './Txt';

interface Props extends TextProps {
  size?: number;
  tone?: Tone;
  centred?: boolean;
}

// Anything tighter clips the vowel marks.
const LINE_HEIGHT = 2.4;
const IN_ARABIC = Platform.select({
  web: { lang: 'ar', dir: 'rtl' } as TextProps,
  default: { accessibilityLanguage: 'ar' },
});

export function ArabicText({ size = 28, centred, style, children, ...rest }: Props) {
  const fontReady = useArabicFont();
  const scale = useTextScale();
  // Phones enlarge it themselves.
  const fontSize = Platform.OS === 'web' ? size * scale : size;
  return (
    <Txt
      variant="custom"
      style={[
        {
          fontFamily: fontReady ? ARABIC_FONT : undefined,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          writingDirection: 'rtl',
          textAlign: centred ? 'center' : 'right',
        },
        style,
      ]}
      {...IN_ARABIC}
      {...rest}
    >
      {/* An empty line until then: shaping it in a fallback face is slow, and would flash. */}
      {fontReady ? children : '\u00a0'}
    </Txt>
  );
}
