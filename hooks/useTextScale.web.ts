import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

// React Native for Web's `fontScale` is always 1, and no event tells of a new font size.
const ruler = document.createElement('div');
ruler.style.cssText = 'position: fixed; width: 1rem';
document.body.append(ruler);

const listeners = new Set<() => void>();
const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
let scale = measure();

new ResizeObserver(() => {
  scale = measure();
  listeners.forEach((listener) => listener());
}).observe(ruler);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useTextScale = () => useSyncExternalStore(subscribe, () => scale);
