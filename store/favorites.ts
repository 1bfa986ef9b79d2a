import { FAVORITE_SHARDS } from '@/lib/storage/keys';
import { save } from './saving';
import { createVerbRecords } from './verb-records';

const asIs = (createdAt: string) => createdAt;

/** Each starred verb, with when it was starred. */
export const favoriteRecords = createVerbRecords(FAVORITE_SHARDS, { pack: asIs, unpack: asIs });

export const useFavorites = favoriteRecords.useStore;

export const isFavorite = (verbId: string): boolean => useFavorites.getState().find(verbId) !== undefined;

export function toggleFavorite(verbId: string): void {
  save(favoriteRecords.put([[verbId, isFavorite(verbId) ? null : new Date().toISOString()]]));
}
