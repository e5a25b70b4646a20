import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  title: 'text-2xl font-bold',
  heading: 'text-lg font-semibold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  small: 'text-sm',
  caption: 'text-xs',
  /** Size and weight come from `className` or `style`. */
  custom: '',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  onAccent: 'text-onAccent',
  onHero: 'text-onHero',
  /** On an `ink` ground. */
  page: 'text-page',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Fixed-width digits, for times and counters. */
  figures?: boolean;
}

const FIGURES = { fontVariant: ['tabular-nums' as const] };

export const Txt = memo(function Txt({
  variant = 'body',
  tone = 'ink',
  figures,
  className = '',
  style,
  ...rest
}: Props) {
  return (
    <Text
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={figures ? [FIGURES, style] : style}
      {...rest}
    />
  );
});
