export interface Clock {
  /** Milliseconds since 1970-01-01 UTC on this device, which may be wrong by years. */
  now(): number;
}
