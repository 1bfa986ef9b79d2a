import type { VerbList } from '@/domain/verbs/verb';
import { QUEUE_KEY, SESSION_KEY, SETTINGS_KEY } from '@/lib/storage/keys';
import type { KeyValueStorage } from '@/lib/storage/storage';
import type { Table } from '@/lib/storage/table-format';
import { installVerbList } from './catalog';
import { dropRemovedVerbs } from './clearing';
import { favoriteRecords } from './favorites';
import { progressRecords } from './progress';
import { connectStorage } from './saving';
import { receiveSession } from './session';
import { receiveSettings } from './settings';

const SESSION_KEYS = [QUEUE_KEY, SESSION_KEY];
/** The session comes last, since restoring it reads the others. */
const ALL_KEYS = [SETTINGS_KEY, ...progressRecords.keys, ...favoriteRecords.keys, ...SESSION_KEYS];

/** Fills the stores from storage. Returns a function that reads one key again, or all for null. */
export async function openStores(
  list: VerbList,
  storage: KeyValueStorage,
): Promise<(key: string | null) => Promise<void>> {
  installVerbList(list);
  const records = connectStorage(storage);
  let queueTable: Table = new Map();

  function receive(key: string, table: Table) {
    if (key === SETTINGS_KEY) receiveSettings(table);
    else if (key === QUEUE_KEY) queueTable = table;
    else if (key === SESSION_KEY) receiveSession(table, queueTable);
    else (favoriteRecords.keys.includes(key) ? favoriteRecords : progressRecords).receive(key, table);
  }

  function reload(changed: string | null) {
    if (changed === null) return records.read(ALL_KEYS, receive);
    // The queue is always written just before its session, and means nothing without it.
    if (changed === SESSION_KEY) return records.read(SESSION_KEYS, receive);
    return records.read(
      ALL_KEYS.filter((key) => key === changed && key !== QUEUE_KEY),
      receive,
    );
  }

  await records.recover();
  await reload(null);
  dropRemovedVerbs();
  return reload;
}
