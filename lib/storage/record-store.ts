import { JOURNAL_KEY, setAsideKey } from './keys';
import type { KeyValueStorage } from './storage';
import { decodeTable, encodeTable, type RecordCheck, type Table } from './table-format';

/** A null value removes the record. */
export type Change = [key: string, name: string, value: unknown];

export type StorageTrouble = 'damaged' | 'unreadable' | 'newer' | 'notSaved';

export interface RecordStoreOptions {
  storage: KeyValueStorage;
  checkFor: (key: string) => RecordCheck;
  onTrouble: (trouble: StorageTrouble) => void;
}

const isJournalEntry: RecordCheck = (_key, edits) =>
  Array.isArray(edits) && edits.every((edit) => Array.isArray(edit) && typeof edit[0] === 'string');

function applyEdits(table: Table, edits: Table = new Map()): Table {
  for (const [name, value] of edits) {
    if (value === null) table.delete(name);
    else table.set(name, value);
  }
  return table;
}

/**
 * Saves single records into the tables in storage. Each write merges into what is there, so that
 * tabs keep each other's records, and changes that span keys go through a journal, so that they
 * land together or not at all.
 */
export class RecordStore {
  private readonly unsaved = new Map<string, Table>();
  /** Keys whose contents this launch never saw, and so must not write over. */
  private readonly sealed = new Set<string>();
  private journalInUse = false;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: RecordStoreOptions) {}

  /** Finishes a save that the last launch was killed in. */
  async recover(): Promise<void> {
    const journal = await this.inTurn(() => this.loadOrSeal(JOURNAL_KEY));
    if (journal.size === 0) return;
    this.journalInUse = true;
    await this.save(
      [...journal].flatMap(([key, edits]) =>
        (edits as [string, unknown][]).map(([name, value]): Change => [key, name, value]),
      ),
    );
  }

  /** Hands over the tables with unsaved changes on top, in the same tick so that no change slips between. */
  read(keys: string[], receive: (key: string, table: Table) => void): Promise<void> {
    return this.inTurn(async () => {
      const tables = await Promise.all(keys.map(async (key) => [key, await this.loadOrSeal(key)] as const));
      for (const [key, table] of tables) receive(key, applyEdits(table, this.unsaved.get(key)));
    });
  }

  /** Never rejects. What fails to be written is written with the next save. */
  save(changes: Change[]): Promise<void> {
    for (const [key, name, value] of changes) {
      this.unsaved.set(key, (this.unsaved.get(key) ?? new Map()).set(name, value));
    }
    const touchesSealed = () => changes.some(([key]) => this.sealed.has(key));
    return this.inTurn(async () => {
      const written = await this.writeUnsaved().then(
        () => true,
        () => false,
      );
      if (!written || touchesSealed()) this.options.onTrouble('notSaved');
    });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    return turn;
  }

  private async writeUnsaved(): Promise<void> {
    const { storage } = this.options;
    if (this.sealed.has(JOURNAL_KEY)) throw new Error('An earlier save is unfinished and cannot be read');
    const batch = [...this.unsaved]
      .filter(([key]) => !this.sealed.has(key))
      .map(([key, edits]) => [key, [...edits]] as const);

    this.journalInUse ||= batch.length > 1;
    if (this.journalInUse) await storage.set(JOURNAL_KEY, encodeTable(new Map(batch)));
    for (const [key, edits] of batch) {
      const table = await this.load(key);
      if (!this.sealed.has(key)) await this.write(key, applyEdits(table, new Map(edits)));
    }
    if (this.journalInUse) await storage.remove(JOURNAL_KEY);
    this.journalInUse = false;

    for (const [key, edits] of batch) {
      const waiting = this.unsaved.get(key);
      for (const [name, value] of edits) if (waiting?.get(name) === value) waiting?.delete(name);
      if (waiting?.size === 0) this.unsaved.delete(key);
    }
  }

  private write(key: string, table: Table): Promise<void> {
    const { storage } = this.options;
    return table.size > 0 ? storage.set(key, encodeTable(table)) : storage.remove(key);
  }

  private async load(key: string): Promise<Table> {
    const { storage, checkFor, onTrouble } = this.options;
    const text = await storage.get(key);
    if (text === null) return new Map();
    const decoded = decodeTable(text, key === JOURNAL_KEY ? isJournalEntry : checkFor(key));
    if (decoded.kind === 'newer') return this.seal(key, 'newer');
    if (decoded.kind === 'damaged') {
      // Half a journal would save half a change.
      if (key === JOURNAL_KEY) decoded.table.clear();
      onTrouble('damaged');
      await storage
        .set(setAsideKey(key, new Date()), text)
        .then(() => this.write(key, decoded.table))
        .catch(() => this.sealed.add(key));
    }
    return decoded.table;
  }

  private loadOrSeal(key: string): Promise<Table> {
    return this.load(key).catch(() => this.seal(key, 'unreadable'));
  }

  private seal(key: string, trouble: StorageTrouble): Table {
    this.sealed.add(key);
    this.options.onTrouble(trouble);
    return new Map();
  }
}
