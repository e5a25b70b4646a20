import { View } from 'react-native';

import { useT } from '@/providers/LanguageProvider';

import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

interface Props extends OverlayProps {
  message?: string;
  confirm: { label: string; onPress(): void; danger?: boolean; busy?: boolean };
  cancelLabel?: string;
}

export function Dialog({
  message,
  confirm: { danger, ...confirm },
  cancelLabel,
  children,
  ...overlay
}: Props) {
  const t = useT();
  return (
    <Overlay place="centre" {...overlay}>
      <View className="shrink rounded-2xl bg-card p-1">
        <Scroller>
          <Txt role="heading" aria-level={2} variant="heading">
            {overlay.title}
          </Txt>
          {message ? <Txt tone="muted">{message}</Txt> : null}
          {children}
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button
              kind="quiet"
              label={cancelLabel ?? t('common.cancel')}
              onPress={overlay.onClose}
            />
            <Button kind={danger ? 'danger' : 'filled'} {...confirm} />
          </View>
        </Scroller>
      </View>
    </Overlay>
  );
}
