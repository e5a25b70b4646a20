import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

/** The value itself on the screen in view. A covered screen gets it once that one is drawn. */
export function useLaterIfCovered<T>(value: T) {
  const later = useDeferredValue(value);
  return useIsFocused() ? value : later;
}
