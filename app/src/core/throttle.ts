export interface ThrottledTask {
  /** Runs the task after the delay, unless a run is already scheduled. */
  schedule(): void;
  cancel(): void;
}

export function createThrottledTask(task: () => void, delayMs: number): ThrottledTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  function schedule(): void {
    timer ??= setTimeout(() => {
      cancel();
      task();
    }, delayMs);
  }
  return { schedule, cancel };
}
