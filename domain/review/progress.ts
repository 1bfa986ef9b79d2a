export type Outcome = 'correct' | 'wrong';

export interface VerbProgress {
  failCount: number;
  correctCount: number;
  streak: number;
  lastSeenAt: string | null;
  lastResult: Outcome | null;
  inMistakes: boolean;
}

export type ProgressOf = (verbId: string) => VerbProgress;

export const STREAK_TO_CLEAR = 3;

export const UNSEEN: VerbProgress = {
  failCount: 0,
  correctCount: 0,
  streak: 0,
  lastSeenAt: null,
  lastResult: null,
  inMistakes: false,
};

export function afterAnswer(before: VerbProgress, outcome: Outcome, now: Date): VerbProgress {
  const seen = { ...before, lastSeenAt: now.toISOString(), lastResult: outcome };
  if (outcome === 'wrong') return { ...seen, failCount: before.failCount + 1, streak: 0, inMistakes: true };
  const streak = before.streak + 1;
  return {
    ...seen,
    correctCount: before.correctCount + 1,
    streak,
    inMistakes: before.inMistakes && streak < STREAK_TO_CLEAR,
  };
}

export const withMistakeCleared = (progress: VerbProgress): VerbProgress => ({
  ...progress,
  inMistakes: false,
});
