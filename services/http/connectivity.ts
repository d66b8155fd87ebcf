export interface Connectivity {
  /** Whether the device has a network link. The API may still be unreachable. */
  isOnline(): boolean;
  /** Calls `listener` after each change of `isOnline()`. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
