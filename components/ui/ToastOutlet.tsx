import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/providers/LanguageProvider';
import { useToastBoard } from '@/providers/ToastProvider';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

// Clear of the tab bar and of a screen's own controls.
const ABOVE_BARS = 92;

export function ToastOutlet() {
  const t = useT();
  const id = useId();
  const insets = useSafeAreaInsets();
  const { toast, dismiss, topOutlet, addOutlet } = useToastBoard();
  useEffect(() => addOutlet(id), [addOutlet, id]);
  if (!toast || topOutlet !== id) return null;

  const { message, action, lasting } = toast;
  return (
    <View
      pointerEvents={action || lasting ? 'box-none' : 'none'}
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + ABOVE_BARS }}
    >
      <View
        role="alert"
        className="min-h-12 w-full max-w-dialog flex-row items-center rounded-lg bg-ink pl-4 pr-1"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between">
          <Txt variant="small" tone="page" className="max-w-full py-3 pr-3">
            {message}
          </Txt>
          {action && (
            <Button
              kind="onInk"
              label={action.label}
              className="ml-auto"
              onPress={() => {
                dismiss();
                action.onPress();
              }}
            />
          )}
        </View>
        {lasting && <IconButton icon="x" tone="page" label={t('common.close')} onPress={dismiss} />}
      </View>
    </View>
  );
}
