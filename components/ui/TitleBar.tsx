import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { Txt } from './Txt';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A tab or a first page has a large title, a page a back arrow, and a modal a cross. */
  kind?: 'tab' | 'first' | 'page' | 'modal';
  onBack?(): void;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

export const TitleBar = memo(function TitleBar({
  title,
  subtitle,
  kind = 'page',
  onBack = goBack,
  actions,
}: TitleBarProps) {
  const t = useT();
  const isRoot = kind === 'tab' || kind === 'first';
  const large = useLargeText();
  // Centred, a title loses a button's width on both sides.
  const align = isRoot || large ? '' : 'text-center';
  return (
    <View className={isRoot ? '' : 'border-b border-line'}>
      <View
        className={`min-h-14 w-full max-w-page flex-row items-center gap-1 self-center py-1 pr-2 ${isRoot ? 'pl-4 pt-3' : 'pl-2'}`}
      >
        {!isRoot && (
          <IconButton
            icon={kind === 'modal' ? 'x' : 'arrow-left'}
            label={t(kind === 'modal' ? 'common.close' : 'common.back')}
            onPress={() => onBack()}
          />
        )}
        <View className="flex-1">
          <Txt
            role="heading"
            aria-level={1}
            variant={isRoot ? (large ? 'heading' : 'title') : 'strong'}
            className={align}
          >
            {title}
          </Txt>
          {subtitle ? (
            <Txt variant="small" tone="muted" className={align}>
              {subtitle}
            </Txt>
          ) : null}
        </View>
        <View className={`flex-row justify-end ${large ? '' : 'min-w-11'}`}>{actions}</View>
      </View>
    </View>
  );
});
