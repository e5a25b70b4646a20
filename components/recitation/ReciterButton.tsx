import { useState } from 'react';
import { Pressable } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useTextScale } from '@/hooks/useTextScale';
import { reciterName } from '@/src/core/domain/recitation/reciters';

import { useReciterChoice } from './useReciterChoice';

/** The audio bar's caption, which opens the list of reciters. */
export function ReciterButton({ title }: { title: string }) {
  const choice = useReciterChoice();
  const name = reciterName(choice.value);
  const scale = useTextScale();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}. ${choice.label}: ${name}`}
        className="min-h-11 shrink grow justify-center pl-2 active:opacity-60"
        // Large text takes a line of its own, above the controls.
        style={{ flexBasis: 80 * scale }}
        onPress={() => setOpen(true)}
      >
        <Txt variant="label" figures>
          {title}
        </Txt>
        <Txt variant="caption" tone="accent">
          {name}
        </Txt>
      </Pressable>
      <Sheet open={open} title={choice.label} onClose={() => setOpen(false)}>
        <Choice
          {...choice}
          onChange={(id) => {
            choice.onChange(id);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
