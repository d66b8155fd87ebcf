import { markMissingOnServer, toMergeUpdate } from './mergeRules';
import { fetchPullPage } from './syncApi';

import type { ApiRequester } from '~/services/http/apiRequest';
import { getRecordKey } from '~/services/store/recordEntry';
import type { RecordStore } from '~/services/store/recordStore';

export interface Puller {
  /** Merges everything that changed on the server since the stored cursor. */
  pullChanges(): Promise<void>;
}

export function createPuller(client: ApiRequester, store: RecordStore): Puller {
  // A full pull resumes from here after a failure. It stores its cursor only at the end, so after
  // a restart it begins again and still sees every key.
  let fullPullCursor: string | null = null;
  const pulledKeys = new Set<string>();

  async function pullAfterCursor(cursor: string): Promise<void> {
    const page = await fetchPullPage(client, cursor);
    await store.updateEntries(page.records.map(toMergeUpdate));
    if (page.cursor !== cursor) await store.saveProgress({ cursor: page.cursor });
    if (page.hasMore) await pullAfterCursor(page.cursor);
  }

  async function pullEverything(): Promise<void> {
    const page = await fetchPullPage(client, fullPullCursor);
    await store.updateEntries(page.records.map(toMergeUpdate));
    page.records.forEach((record) => pulledKeys.add(getRecordKey(record)));
    fullPullCursor = page.cursor;
    if (page.hasMore) return pullEverything();

    const localKeys = [...store.snapshot.getValue().entries.keys()];
    await store.updateEntries(
      localKeys
        .filter((key) => !pulledKeys.has(key))
        .map((key) => ({ key, update: (entry) => entry && markMissingOnServer(entry) }))
    );
    await store.saveProgress({ cursor: page.cursor, hasCompletedPull: true });
    pulledKeys.clear();
    fullPullCursor = null;
  }

  return {
    pullChanges() {
      const { cursor } = store.snapshot.getValue().progress;
      return cursor === null ? pullEverything() : pullAfterCursor(cursor);
    },
  };
}
