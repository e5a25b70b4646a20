import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { usePalette, useScheme } from '@/providers/PaletteProvider';

import { AlertText } from './AlertText';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props extends TextInputProps {
  label: string;
  /** For a search field, whose icon and placeholder say what it is. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, icon, hint, error, className = '', ...input }: Props) {
  const palette = usePalette();
  const scheme = useScheme();
  const large = useLargeText();
  const hasIcon = icon && !large;
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Txt variant="label" tone="muted">
          {label}
        </Txt>
      )}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          keyboardAppearance={scheme}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`w-full border py-2.5 pr-3 text-[1rem] text-ink ${hideLabel ? 'rounded-xl bg-quiet' : 'rounded-lg bg-card'} ${input.multiline ? 'min-h-24' : 'min-h-12'} ${hasIcon ? 'pl-10' : 'pl-3'} ${error ? 'border-danger' : 'border-outline'}`}
          {...input}
        />
        {hasIcon && (
          <View className="pointer-events-none absolute left-3">
            <Icon name={icon} size={18} tone="muted" />
          </View>
        )}
      </View>
      {error ? (
        <AlertText>{error}</AlertText>
      ) : hint ? (
        <Txt variant="small" tone="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}
