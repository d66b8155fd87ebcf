import type { Clock } from '~/services/clock';

export interface SettableClock extends Clock {
  /** `time` is an ISO 8601 timestamp or milliseconds since 1970. */
  setTime(time: string | number): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when it is told to. */
export function createSettableClock(initialTime: string | number): SettableClock {
  let timestampMs = new Date(initialTime).getTime();

  return {
    now: () => timestampMs,
    setTime(time) {
      timestampMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      timestampMs += durationMs;
    },
  };
}
