import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** Children are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-wash">
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <Txt variant="heading" className="max-w-full text-center">
        {title}
      </Txt>
      {message ? (
        <Txt tone="muted" className="max-w-full text-center">
          {message}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}
