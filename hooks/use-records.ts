import { useMemo } from 'react';
import type { Records } from '@/domain/pool/pool';
import { UNSEEN, type VerbProgress } from '@/domain/review/progress';
import { useFavorites } from '@/store/favorites';
import { useProgress } from '@/store/progress';
import { useWhileFocused } from './use-while-focused';

/** All progress and favorites, as a new object whenever either changes. */
export function useRecords(): Records {
  const findProgress = useWhileFocused(useProgress, ({ find }) => find);
  const findFavorite = useWhileFocused(useFavorites, ({ find }) => find);
  return useMemo(
    () => ({
      progressOf: (verbId) => findProgress(verbId) ?? UNSEEN,
      isFavorite: (verbId) => findFavorite(verbId) !== undefined,
    }),
    [findProgress, findFavorite],
  );
}

export const useVerbProgress = (verbId: string): VerbProgress =>
  useProgress(({ find }) => find(verbId) ?? UNSEEN);

export const useIsFavorite = (verbId: string): boolean =>
  useFavorites(({ find }) => find(verbId) !== undefined);
