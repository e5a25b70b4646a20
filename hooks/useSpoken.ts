import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks what has `role="alert"`. Browsers do that themselves, and phones don't. */
export function useAlertSpoken(text: string | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** Speaks each change of what has `aria-live`, which iOS ignores. */
export function useChangeSpoken(text: string) {
  const last = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== last.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    last.current = text;
  }, [text]);
}
