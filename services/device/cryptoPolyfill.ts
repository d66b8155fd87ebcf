import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto` global, and `ics` calls `crypto.getRandomValues` for every event.
if (typeof globalThis.crypto === 'undefined') {
  Object.assign(globalThis, { crypto: { getRandomValues } });
}
