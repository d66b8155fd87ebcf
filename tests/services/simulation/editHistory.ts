import { getRecordKey } from '~/services/store/recordEntry';
import { isTombstone, type RecordContent } from '~/services/store/recordVersions';
import type { RecordChange } from '~/types/records';

/** Each edit writes a number that no other edit has into the record. 0 means no edit. */
export function getEditNumber(record: RecordContent): number {
  return Number(
    'openingDaysOff' in record ? record.openingDaysOff : (record as { note: string }).note
  );
}

export function setEditNumber({ recordType, record }: RecordChange, editNumber: number) {
  const field = recordType === 'profile' ? 'openingDaysOff' : 'note';
  return { recordType, record: { ...record, [field]: String(editNumber) } } as RecordChange;
}

/** What happened to each edit, observed from outside the sync code. */
export function createEditHistory() {
  const savedChanges: RecordChange[] = [];
  const rejectedNumbers = new Set<number>();
  const uploadedNumbers = new Set<number>();
  const overwrittenNumbers = new Set<number>();
  const dismissedNumbers = new Set<number>();
  const restoredNumbers = new Set<number>();

  function isDuplicateDeletion(change: RecordChange) {
    const deletions = savedChanges.filter(
      (other) => isTombstone(other.record) && getRecordKey(other) === getRecordKey(change)
    );
    return deletions.includes(change) && deletions.length > 1;
  }

  return {
    savedChanges,
    /** The save rejected, so the edit must appear nowhere. */
    rejectedNumbers,
    /** The server held the edit at some time. Only a later `updatedAt` replaces it there. */
    uploadedNumbers,
    /** The user saw the edit and saved another over it. */
    overwrittenNumbers,
    /** The user chose "Keep this" against the edit. */
    dismissedNumbers,
    /** The user chose "Restore mine" for the edit. */
    restoredNumbers,
    /** The saved edits that were not uploaded, discarded by the user or kept for review. */
    listLostEdits: (keptNumbers: Set<number>) =>
      savedChanges.filter((change) => {
        const editNumber = getEditNumber(change.record);
        const sets = [uploadedNumbers, overwrittenNumbers, dismissedNumbers, keptNumbers];
        return !sets.some((numbers) => numbers.has(editNumber)) && !isDuplicateDeletion(change);
      }),
  };
}
