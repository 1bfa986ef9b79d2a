import { create } from 'zustand';
import type { PROGRESS_SHARDS } from '@/lib/storage/keys';
import type { Change } from '@/lib/storage/record-store';
import type { Table } from '@/lib/storage/table-format';

interface Packing<Value, Packed> {
  pack: (value: Value) => Packed;
  unpack: (packed: Packed) => Value;
}

/**
 * A store of one record a verb. The map is changed in place, since copying it would make each answer
 * cost more as the history grows; `find` is renewed instead, to tell subscribers.
 */
export function createVerbRecords<Value, Packed>(
  shards: typeof PROGRESS_SHARDS,
  packing: Packing<Value, Packed>,
) {
  const records = new Map<string, Value>();
  const idsByKey = new Map(shards.keys.map((key) => [key, new Set<string>()]));
  const renewed = () => ({ find: (verbId: string) => records.get(verbId) });
  const useStore = create(renewed);

  return {
    useStore,
    keys: shards.keys,
    storedIds: (): string[] => [...records.keys()],

    receive(key: string, table: Table): void {
      idsByKey.get(key)?.forEach((verbId) => records.delete(verbId));
      idsByKey.set(key, new Set(table.keys()));
      table.forEach((packed, verbId) => records.set(verbId, packing.unpack(packed as Packed)));
      useStore.setState(renewed());
    },

    /** A null value removes the verb's record. */
    put(entries: [verbId: string, value: Value | null][]): Change[] {
      const changes = entries.map(([verbId, value]): Change => {
        const key = shards.keyOf(verbId);
        idsByKey.get(key)?.add(verbId);
        if (value === null) records.delete(verbId);
        else records.set(verbId, value);
        return [key, verbId, value === null ? null : packing.pack(value)];
      });
      useStore.setState(renewed());
      return changes;
    },
  };
}
