import { loadAsync, type FontSource } from 'expo-font';
import { useEffect } from 'react';

import { observed } from '@/src/core/application/observed';

import { useObserved } from './useObserved';

/**
 * Makes a hook that loads a font on first need, and is true once text can be measured, with it or
 * without. On web `useFonts` says so to a second caller before the file has arrived.
 */
export function typefaceHook(font: Record<string, FontSource>) {
  const settled = observed(false);
  const settle = () => settled.set(true);
  let loading: Promise<void> | undefined;

  return function useTypeface() {
    useEffect(() => void (loading ??= loadAsync(font).then(settle, settle)), []);
    return useObserved(settled);
  };
}
