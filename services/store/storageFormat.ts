export const FORMAT_VERSION = 1;

export const SESSION_KEY = 'shoredays/session';
export const USERS_PREFIX = 'shoredays/users/';

export interface UserKeys {
  userPrefix: string;
  recordPrefix: string;
  journalPrefix: string;
  progressKey: string;
}

export function getUserKeys(userId: string): UserKeys {
  const userPrefix = `${USERS_PREFIX}${userId}/`;
  return {
    userPrefix,
    recordPrefix: `${userPrefix}records/`,
    journalPrefix: `${userPrefix}journal/`,
    progressKey: `${userPrefix}progress`,
  };
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/**
 * Returns null for a missing or corrupt value. Throws for another format version, so that this
 * build never overwrites what a newer one stored.
 */
export function decodeValue<Value>(text: string | null): Value | null {
  let envelope: { formatVersion?: number; value: Value } | null;
  try {
    envelope = JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
  if (envelope?.formatVersion === undefined) return null;
  if (envelope.formatVersion !== FORMAT_VERSION) {
    throw new Error(`Stored formatVersion is ${envelope.formatVersion}, not ${FORMAT_VERSION}`);
  }
  return envelope.value;
}
