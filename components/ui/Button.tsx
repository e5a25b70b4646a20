import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/providers/PaletteProvider';

import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const KINDS = {
  filled: { ground: 'bg-accent', tone: 'onAccent' },
  quiet: { ground: 'border border-line bg-quiet', tone: 'ink' },
  plain: { ground: '', tone: 'accent' },
  onInk: { ground: '', tone: 'page' },
  danger: { ground: 'bg-danger', tone: 'onAccent' },
} as const;

interface Props extends PressableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  icon,
  busy,
  disabled,
  className = '',
  ...rest
}: Props) {
  const { ground, tone } = KINDS[kind];
  const palette = usePalette();
  const large = useLargeText();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70 ${ground} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && !large && <Icon name={icon} size={18} tone={tone} />
      )}
      <Txt variant="label" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}
