/** The storage interface over a map, with the faults of a real device on demand. */
export class MemoryStorage {
  values;
  /** How many more writes succeed. */
  writesLeft = Infinity;
  unreadable = new Set();
  charactersWritten = 0;

  constructor(values = {}) {
    this.values = new Map(Object.entries(values));
  }

  dump = () => Object.fromEntries(this.values);

  async get(key) {
    if (this.unreadable.has(key)) throw new Error('Cannot read');
    return this.values.get(key) ?? null;
  }

  async set(key, value) {
    if (this.writesLeft-- <= 0) throw new Error('Cannot write');
    this.charactersWritten += value.length;
    this.values.set(key, value);
  }

  async remove(key) {
    if (this.writesLeft-- <= 0) throw new Error('Cannot write');
    this.values.delete(key);
  }
}
