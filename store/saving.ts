import { RecordStore, type Change } from '@/lib/storage/record-store';
import { checkFor } from '@/lib/storage/schema';
import type { KeyValueStorage } from '@/lib/storage/storage';
import { reportTrouble } from './notices';

let records: RecordStore | undefined;

export function connectStorage(storage: KeyValueStorage): RecordStore {
  records = new RecordStore({ storage, checkFor, onTrouble: reportTrouble });
  return records;
}

/**
 * Saves as one step. Each store's `put…` function changes memory and returns the changes to save,
 * so that an action can touch several stores.
 */
export function save(...changes: Change[][]): void {
  void records?.save(changes.flat());
}
