import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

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
  const large = useLargeText();
  const layout = `min-h-14 flex-row items-center gap-x-3 px-4 py-2.5 ${large ? 'flex-wrap justify-end' : ''} ${className}`;
  const chevron = large ? (
    <View className="absolute inset-y-0 right-0 justify-center">
      <Icon name="chevron-right" size={18} tone="muted" />
    </View>
  ) : (
    <Icon name="chevron-right" tone="muted" />
  );
  const content = (
    <>
      {icon && !large && <Icon name={icon} tone={tone ?? 'accent'} />}
      {/* Large text takes the whole line where it needs it, and what trails goes below. */}
      <View className={large ? 'max-w-full grow gap-0.5' : 'flex-1 gap-0.5'}>
        <Txt tone={tone} className="font-medium">
          {title}
        </Txt>
        {detail ? (
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        ) : null}
      </View>
      {trailing === undefined && press.onPress ? chevron : trailing}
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
