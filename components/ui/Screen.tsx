import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scroller } from './Scroller';
import { TapShield } from './TapShield';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { ToastOutlet } from './ToastOutlet';

interface Props extends PropsWithChildren, TitleBarProps {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Changes when other buttons take the footer's place. */
  footerKey?: string;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
}

export function Screen({ footer, footerKey, scroll = true, children, ...bar }: Props) {
  const insets = useSafeAreaInsets();
  const { kind } = bar;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom }}
    >
      <TitleBar {...bar} />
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
