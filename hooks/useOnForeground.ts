import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back on each return to the foreground, but not at the start. */
export function useOnForeground(callback: () => void) {
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
