const PLAY_REJECTIONS = ['AbortError', 'NotAllowedError', 'NotSupportedError'];

/**
 * expo-audio drops the promise of the browser's `play()`, which rejects when a sound is stopped
 * while it loads, cannot load or is refused. The player learns of each by other means.
 */
export function handlePlayRejections() {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      const { reason } = event;
      if (!(reason instanceof DOMException) || !PLAY_REJECTIONS.includes(reason.name)) return;
      if (!/play\(\)|media|source/i.test(reason.message)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}
