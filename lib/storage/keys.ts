export const KEY_PREFIX = 'arabic-verbs/';

export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const SESSION_KEY = `${KEY_PREFIX}session`;
/** Apart from the session, since it is long and most answers leave it alone. */
export const QUEUE_KEY = `${KEY_PREFIX}queue`;
export const JOURNAL_KEY = `${KEY_PREFIX}journal`;

export const setAsideKey = (key: string, now: Date): string => `${key}/damaged/${now.toISOString()}`;

/** Spreads one kind of record over a fixed number of keys. The count and the hash are part of the format. */
function shards(kind: string, count: number) {
  const keys = Array.from({ length: count }, (_, shard) => `${KEY_PREFIX}${kind}/${shard}`);
  return {
    keys,
    keyOf(verbId: string): string {
      let hash = 0;
      for (let place = 0; place < verbId.length; place++)
        hash = (hash * 31 + verbId.charCodeAt(place)) % 65521;
      return keys[hash % count] as string;
    },
  };
}

export const PROGRESS_SHARDS = shards('progress', 64);
export const FAVORITE_SHARDS = shards('favorites', 8);
