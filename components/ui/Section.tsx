import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  title: string;
  icon?: IconName;
  /** A line of explanation under the title. */
  note?: string;
}

export function Section({ title, icon, note, children }: PropsWithChildren<Props>) {
  const large = useLargeText();
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center gap-2">
        {icon && !large && <Icon name={icon} tone="accent" />}
        <Txt role="heading" aria-level={2} variant="strong" className="shrink">
          {title}
        </Txt>
      </View>
      {note ? (
        <Txt variant="small" tone="muted">
          {note}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}
