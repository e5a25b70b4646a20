import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { useChangeSpoken } from '@/hooks/useSpoken';
import { useT } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { Txt } from './Txt';

interface Props {
  title: string;
  detail?: string;
  value: number;
  /** The value as shown, with its unit. */
  text: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

const REPEAT_MS = 120;

/** A row with a number between minus and plus. Holding either repeats it. */
export function Stepper({ title, detail, value, text, min, max, step = 1, onChange }: Props) {
  const t = useT();
  const [held, setHeld] = useState(0);
  useChangeSpoken(text);

  function move(direction: number) {
    // Rounded, or tenths would drift.
    const next = Math.min(max, Math.max(min, Number((value + direction * step).toFixed(3))));
    if (next !== value) onChange(next);
    if (next === min || next === max) setHeld(0);
  }
  const repeat = useEffectEvent(move);
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (direction: 1 | -1) => (
    <IconButton
      kind="quiet"
      icon={direction > 0 ? 'plus' : 'minus'}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', { name: title })}
      disabled={direction > 0 ? value >= max : value <= min}
      onPress={() => move(direction)}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(0)}
    />
  );

  return (
    <View
      role="group"
      aria-label={title}
      className="min-h-14 flex-row flex-wrap items-center justify-end gap-2 px-4 py-2"
    >
      <View className="max-w-full grow">
        <Txt className="font-medium">{title}</Txt>
        {detail ? (
          <Txt variant="small" tone="muted" figures>
            {detail}
          </Txt>
        ) : null}
      </View>
      <View className="max-w-full flex-row items-center gap-1">
        {button(-1)}
        <Txt variant="label" figures aria-live="polite" className="min-w-16 shrink text-center">
          {text}
        </Txt>
        {button(1)}
      </View>
    </View>
  );
}
