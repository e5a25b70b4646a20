import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/providers/LanguageProvider';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

export function Sheet({ children, footer, ...overlay }: OverlayProps & { footer?: ReactNode }) {
  const t = useT();
  const insets = useSafeAreaInsets();
  return (
    <Overlay place="bottom" {...overlay}>
      <View className="shrink rounded-t-2xl bg-card" style={{ paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-2 border-b border-line py-2 pl-5 pr-2">
          <Txt role="heading" aria-level={2} variant="heading" className="flex-1">
            {overlay.title}
          </Txt>
          <IconButton icon="x" label={t('common.close')} onPress={overlay.onClose} />
        </View>
        <Scroller>{children}</Scroller>
        {footer && <View className="gap-2 border-t border-line p-4">{footer}</View>}
      </View>
    </Overlay>
  );
}
