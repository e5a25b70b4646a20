import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLargeText } from '@/hooks/useLargeText';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { Scroller } from './Scroller';
import { TapShield } from './TapShield';
import { ToastOutlet } from './ToastOutlet';
import { Txt } from './Txt';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab or a first page has a large title, a page a back arrow, and a modal a cross. */
  kind?: 'tab' | 'first' | 'page' | 'modal';
  onBack?(): void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Changes when other buttons take the footer's place. */
  footerKey?: string;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
}

export function Screen({
  title,
  subtitle,
  kind = 'page',
  onBack = goBack,
  actions,
  footer,
  footerKey,
  scroll = true,
  children,
}: Props) {
  const t = useT();
  const insets = useSafeAreaInsets();
  const isRoot = kind === 'tab' || kind === 'first';
  const large = useLargeText();
  // Centred, a title loses a button's width on both sides.
  const align = isRoot || large ? '' : 'text-center';
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom }}
    >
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
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {scroll ? (
          <Scroller>{children}</Scroller>
        ) : (
          <View className="w-full max-w-page flex-1 self-center">{children}</View>
        )}
        {footer && (
          <View className="w-full max-w-page gap-2 self-center px-4 py-3">
            {footer}
            <TapShield key={footerKey} />
          </View>
        )}
      </KeyboardAvoidingView>
      {kind === 'modal' && <ToastOutlet />}
    </View>
  );
}
