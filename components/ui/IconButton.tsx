import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { Tone } from './Txt';

const KINDS = {
  plain: 'h-11 w-11',
  quiet: 'h-11 w-11 bg-quiet',
  filled: 'h-14 w-14 bg-accent',
};

interface Props extends PressableProps {
  icon: IconName;
  label: string;
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

export function IconButton({ icon, label, kind = 'plain', tone, className = '', ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`items-center justify-center rounded-full active:opacity-60 ${KINDS[kind]} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon name={icon} size={22} tone={kind === 'filled' ? 'onAccent' : tone} />
    </Pressable>
  );
}
