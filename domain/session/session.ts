import { differenceInHours } from 'date-fns/differenceInHours';
import { rightOption, type Question, type Step } from '../questions/question';
import type { Outcome, VerbProgress } from '../review/progress';
import type { Format, Mode } from '../settings/settings';
import type { Verb } from '../verbs/verb';

export const SESSION_STATES = ['active', 'finished', 'abandoned'] as const;

export interface Card {
  verbId: string;
  question: Question;
  /** The option picked at each step so far. */
  picks: string[];
  revealed: boolean;
  outcome: Outcome | null;
}

/** All that Undo needs. */
export interface LastAnswer {
  card: Card;
  progressBefore: VerbProgress;
  comesBack: boolean;
}

export interface Session {
  /** Also the seed of its questions, so that two tabs deal the same card. */
  id: number;
  mode: Mode;
  format: Format;
  startedAt: string;
  state: (typeof SESSION_STATES)[number];
  queue: string[];
  /** One letter an answer, in queue order: c for correct, w for wrong. */
  results: string;
  card: Card;
  paused: boolean;
  lastAnswer: LastAnswer | null;
}

const RESUME_HOURS = 24;

export const resultLetter = (outcome: Outcome): string => (outcome === 'correct' ? 'c' : 'w');

export const indexOf = (session: Session): number => session.results.length;

export const remainingIn = (session: Session): number => session.queue.length - indexOf(session);

export const isResumable = (session: Session | null, now: Date): session is Session =>
  session?.state === 'active' && differenceInHours(now, new Date(session.startedAt)) < RESUME_HOURS;

export interface Miss {
  step: Step;
  optionId: string;
}

export const missesOn = ({ question, picks }: Card, verb: Verb): Miss[] =>
  question.steps.flatMap((step, place) => {
    const optionId = picks[place];
    return optionId && optionId !== rightOption(step, verb) ? [{ step, optionId }] : [];
  });
