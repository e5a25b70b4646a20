import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Txt, type Tone } from './Txt';

interface Props extends Omit<PressableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a row that can be pressed; null leaves the place empty. */
  trailing?: ReactNode;
}

export function Row({ title, detail, icon, tone, trailing, className = '', ...press }: Props) {
  const layout = `min-h-14 flex-row items-center gap-3 px-4 py-2.5 ${className}`;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      <View className="flex-1 gap-0.5">
        <Txt tone={tone} className="font-medium">
          {title}
        </Txt>
        {detail ? (
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      {trailing === undefined && press.onPress ? (
        <Icon name="chevron-right" tone="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return press.onPress ? (
    <Pressable role="button" className={`active:opacity-60 ${layout}`} {...press}>
      {content}
    </Pressable>
  ) : (
    <View testID={press.testID} className={layout}>
      {content}
    </View>
  );
}
