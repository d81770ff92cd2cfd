const TICK_INTERVAL_MS = 250;

interface WatchdogOptions {
  sendProbe(): Promise<unknown>;
  timeoutMs: number;
  onTimeout(): void;
}

/**
 * Sends one probe after another, and calls `onTimeout` once if a probe has not succeeded after
 * `timeoutMs`. Returns a function that stops it.
 */
export function startWatchdog({ sendProbe, timeoutMs, onTimeout }: WatchdogOptions): () => void {
  // Counts ticks instead of reading a clock, so that a pause of this process counts as one tick.
  let waitedMs: number | undefined;

  function handleTick(): void {
    if (waitedMs === undefined) {
      waitedMs = 0;
      sendProbe().then(
        () => (waitedMs = undefined),
        // A failed probe counts as unanswered.
        () => {},
      );
      return;
    }
    waitedMs += TICK_INTERVAL_MS;
    if (waitedMs < timeoutMs) return;
    clearInterval(timer);
    onTimeout();
  }

  const timer = setInterval(handleTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
