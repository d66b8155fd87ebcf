export interface BackoffTimer {
  /** Replaces the scheduled call, if any, and doubles the delay of the next one. */
  schedule(callback: () => void): void;
  cancel(): void;
  /** Cancels, and returns to the initial delay. */
  reset(): void;
}

export function createBackoffTimer(initialDelayMs: number, maxDelayMs: number): BackoffTimer {
  let delayMs = initialDelayMs;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule(callback) {
      clearTimeout(timer);
      // Jitter keeps a crew's phones from all retrying at the moment their link returns.
      timer = setTimeout(callback, delayMs * (1 - Math.random() / 4));
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    cancel: () => clearTimeout(timer),
    reset() {
      clearTimeout(timer);
      delayMs = initialDelayMs;
    },
  };
}
