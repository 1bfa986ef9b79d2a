import { UNSEEN, type ProgressOf } from '@/domain/review/progress';
import { PROGRESS_SHARDS } from '@/lib/storage/keys';
import { packProgress, unpackProgress } from '@/lib/storage/schema';
import { createVerbRecords } from './verb-records';

export const progressRecords = createVerbRecords(PROGRESS_SHARDS, {
  pack: packProgress,
  unpack: unpackProgress,
});

export const useProgress = progressRecords.useStore;

export const progressOf: ProgressOf = (verbId) => useProgress.getState().find(verbId) ?? UNSEEN;
