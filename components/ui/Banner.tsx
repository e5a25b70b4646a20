import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { useAlertSpoken } from '@/hooks/useSpoken';

import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  message: string;
  title?: string;
  icon?: IconName;
  /** Something went wrong, as opposed to something worth knowing. */
  problem?: boolean;
}

/** A notice in the flow of a screen. Children are its buttons. */
export function Banner({ title, message, icon, problem, children }: Props) {
  const large = useLargeText();
  useAlertSpoken(problem ? (title ?? message) : undefined);
  return (
    <View
      role={problem ? 'alert' : 'note'}
      className={`gap-3 rounded-lg border p-3 ${problem ? 'border-danger bg-card' : 'border-line bg-wash'}`}
    >
      <View className={large ? 'gap-1' : 'flex-row gap-3'}>
        <Icon
          name={icon ?? (problem ? 'alert-circle' : 'info')}
          tone={problem ? 'danger' : 'accent'}
        />
        <View className={large ? 'gap-1' : 'flex-1 gap-1'}>
          {title ? <Txt variant="label">{title}</Txt> : null}
          <Txt variant="small">{message}</Txt>
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap justify-end gap-2">{children}</View> : null}
    </View>
  );
}
