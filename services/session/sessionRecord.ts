import noop from 'lodash/noop';

import type { AccountServices } from '~/services/accountServices';
import type { KeyValueStorage } from '~/services/store/keyValueStorage';
import {
  decodeValue,
  encodeValue,
  getUserKeys,
  SESSION_KEY,
  USERS_PREFIX,
} from '~/services/store/storageFormat';

export interface SessionUser {
  userId: string;
  email: string;
  isEmailConfirmed: boolean;
  /** A magic sign-in removed the password of an unconfirmed address, and the user must be told. */
  wasPasswordRemoved: boolean;
}

/** Who last signed in on this device. An `active` record without tokens is an expired sign-in. */
export interface SessionRecord {
  state: 'active' | 'accountDeleted' | 'removing';
  user: SessionUser;
  /** The random id that `PushGateway` registers. */
  installationId: string;
}

export async function loadSessionRecord(storage: KeyValueStorage): Promise<SessionRecord | null> {
  return decodeValue<SessionRecord>(await storage.getItem(SESSION_KEY));
}

export function saveSessionRecord(storage: KeyValueStorage, record: SessionRecord): Promise<void> {
  return storage.setItem(SESSION_KEY, encodeValue(record));
}

/** Removes the tokens and every key, except the records of another user whose sign-in expired. */
export async function removeDeviceData(
  { storage, tokenStore }: Pick<AccountServices, 'storage' | 'tokenStore'>,
  record: SessionRecord
): Promise<void> {
  // The marker lets the next start finish an interrupted removal. A full disk must not prevent it.
  await saveSessionRecord(storage, { ...record, state: 'removing' }).catch(noop);
  await tokenStore.clear();

  const { userPrefix } = getUserKeys(record.user.userId);
  const removedKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(userPrefix) || (key !== SESSION_KEY && !key.startsWith(USERS_PREFIX))
  );
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  await storage.removeItem(SESSION_KEY);
}
