import noop from 'lodash/noop';
import range from 'lodash/range';

import type { KeyValuePair, KeyValueStorage } from './keyValueStorage';
import { decodeValue, encodeValue } from './storageFormat';

import { splitIntoBatches } from '~/services/batches';

/** A null value removes the key. */
export type KeyWrite = [key: string, value: string | null];

export interface AtomicWriter {
  /** The writes of a committed change that may not have reached their own keys yet. */
  readonly recoveredWrites: KeyWrite[];
  /** Applies all of `writes` or none, even across a crash. Calls must not overlap. */
  writeKeys(writes: KeyWrite[]): Promise<void>;
}

// Android cannot read back a value above about 2 MB.
const MAX_CHUNK_BYTES = 500_000;

async function applyWrites(storage: KeyValueStorage, writes: KeyWrite[]): Promise<void> {
  const pairs = writes.filter((write): write is KeyValuePair => write[1] !== null);
  const removedKeys = writes.filter(([, value]) => value === null).map(([key]) => key);
  if (pairs.length > 0) await storage.multiSet(pairs);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

/**
 * A write-ahead journal under `journalPrefix`. A change to several keys is first stored in chunks,
 * then committed by one marker key, and only then copied to its own keys.
 */
export async function openAtomicWriter(
  storage: KeyValueStorage,
  journalPrefix: string,
  existingKeys: readonly string[]
): Promise<AtomicWriter> {
  const markerKey = `${journalPrefix}commit`;
  let journalKeys = existingKeys.filter((key) => key.startsWith(journalPrefix));
  let committedWrites = journalKeys.includes(markerKey) ? await readCommittedWrites() : [];

  function getChunkKey(index: number): string {
    return `${journalPrefix}${index}`;
  }

  async function readCommittedWrites(): Promise<KeyWrite[]> {
    const chunkCount = decodeValue<number>(await storage.getItem(markerKey)) ?? 0;
    const chunks = await Promise.all(
      range(chunkCount).map(async (index) =>
        decodeValue<KeyWrite[]>(await storage.getItem(getChunkKey(index)))
      )
    );
    return chunks.flatMap((chunk) => chunk ?? []);
  }

  async function flushJournal(): Promise<void> {
    if (journalKeys.length === 0) return;
    await applyWrites(storage, committedWrites);
    committedWrites = [];
    await storage.removeItem(markerKey);
    await storage.multiRemove(journalKeys);
    journalKeys = [];
  }

  async function commitJournal(writes: KeyWrite[]): Promise<void> {
    const chunks = splitIntoBatches(writes, { maxBytes: MAX_CHUNK_BYTES }).map(
      (chunk, index): KeyValuePair => [getChunkKey(index), encodeValue(chunk)]
    );
    journalKeys = chunks.map(([key]) => key);
    await storage.multiSet(chunks);
    await storage.setItem(markerKey, encodeValue(chunks.length));
    committedWrites = writes;
  }

  return {
    recoveredWrites: committedWrites,
    async writeKeys(writes) {
      // A journal left in storage would replay over this newer write at the next start.
      await flushJournal();
      if (writes.length <= 1) return applyWrites(storage, writes);

      await commitJournal(writes);
      // The change is durable now. If the flush fails, the next write repeats it.
      await flushJournal().catch(noop);
    },
  };
}
