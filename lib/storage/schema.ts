import { FACETS } from '@/domain/questions/question';
import type { Outcome, VerbProgress } from '@/domain/review/progress';
import { SESSION_STATES, type Session } from '@/domain/session/session';
import { FONT_SIZES, FORMATS, LANGUAGES, MODES, type Settings } from '@/domain/settings/settings';
import { FAVORITE_SHARDS, QUEUE_KEY, SESSION_KEY, SETTINGS_KEY } from './keys';
import type { RecordCheck } from './table-format';

type Check = (value: unknown) => boolean;

const text: Check = (value) => typeof value === 'string';
const flag: Check = (value) => typeof value === 'boolean';
const count: Check = (value) => Number.isSafeInteger(value) && (value as number) >= 0;
const time: Check = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));
const oneOf =
  (allowed: readonly unknown[]): Check =>
  (value) =>
    allowed.includes(value);
const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const tuple =
  (checks: Check[]): Check =>
  (value) =>
    Array.isArray(value) && checks.every((check, at) => check(value[at]));
const shape =
  (fields: Record<string, Check>): Check =>
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(fields).every(([name, check]) => check((value as Record<string, unknown>)[name]));

const outcome = orNull(oneOf(['correct', 'wrong']));

const PROGRESS_FIELDS: Record<keyof VerbProgress, Check> = {
  failCount: count,
  correctCount: count,
  streak: count,
  lastSeenAt: orNull(time),
  lastResult: outcome,
  inMistakes: flag,
};

/** Without its field names a record takes half the room. */
export type PackedProgress = [number, number, number, string | null, Outcome | null, boolean];

export const packProgress = (progress: VerbProgress): PackedProgress => [
  progress.failCount,
  progress.correctCount,
  progress.streak,
  progress.lastSeenAt,
  progress.lastResult,
  progress.inMistakes,
];

export function unpackProgress(packed: PackedProgress): VerbProgress {
  const [failCount, correctCount, streak, lastSeenAt, lastResult, inMistakes] = packed;
  return { failCount, correctCount, streak, lastSeenAt, lastResult, inMistakes };
}

const packedProgress = tuple(Object.values(PROGRESS_FIELDS));
const wideScope = shape({ kind: oneOf(['all', 'quran']) });
const bookScope = shape({ kind: oneOf(['book']), bookId: text, from: orNull(text), to: orNull(text) });

const SETTING_CHECKS: Record<keyof Settings, Check> = {
  disabledBaabIds: listOf(text),
  scope: (value) => wideScope(value) || bookScope(value),
  mode: oneOf(MODES),
  format: oneOf(FORMATS),
  hideAnswerDefault: flag,
  haptics: flag,
  fontSize: oneOf(FONT_SIZES),
  language: oneOf([...LANGUAGES, 'device']),
  dataVersion: count,
};

const card = shape({
  verbId: text,
  question: shape({
    format: oneOf(FORMATS),
    given: oneOf(FACETS),
    hint: orNull(oneOf(FACETS)),
    steps: listOf(shape({ asks: oneOf([...FACETS, 'baab']), options: listOf(text) })),
  }),
  picks: listOf(text),
  revealed: flag,
  outcome,
});

export type StoredSession = Omit<Session, 'queue'>;
/** The verb ids are joined by spaces: one long string is written far faster than thousands of short ones. */
export type StoredQueue = { id: number; verbIds: string };

const storedSession = shape({
  id: count,
  mode: oneOf(MODES),
  format: oneOf(FORMATS),
  startedAt: time,
  state: oneOf(SESSION_STATES),
  results: (value) => typeof value === 'string' && /^[cw]*$/.test(value),
  card,
  paused: flag,
  lastAnswer: orNull(shape({ card, progressBefore: shape(PROGRESS_FIELDS), comesBack: flag })),
} satisfies Record<keyof StoredSession, Check>);

const storedQueue = shape({ id: count, verbIds: text });

export function checkFor(key: string): RecordCheck {
  // A setting that a later version added is not damage.
  if (key === SETTINGS_KEY) return (name, value) => SETTING_CHECKS[name as keyof Settings]?.(value) ?? true;
  if (key === SESSION_KEY) return (_, value) => storedSession(value);
  if (key === QUEUE_KEY) return (_, value) => storedQueue(value);
  if (FAVORITE_SHARDS.keys.includes(key)) return (_, value) => time(value);
  return (_, value) => packedProgress(value);
}
