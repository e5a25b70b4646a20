/**
 * Calls `onStall` after `seconds` without a `feed`. It counts ticks and not time, so an app that
 * was suspended does not wake to a false stall.
 */
export function startWatchdog(seconds: number, onStall: () => void, isExcused = () => false) {
  let ticks = 0;
  const timer = setInterval(() => {
    ticks = isExcused() ? 0 : ticks + 1;
    if (ticks < seconds) return;
    clearInterval(timer);
    onStall();
  }, 1000);
  return { feed: () => void (ticks = 0), stop: () => clearInterval(timer) };
}
