import { create } from 'zustand';
import type { Deck } from '@/domain/session/deal';
import { restoreSession } from '@/domain/session/restore';
import type { Session } from '@/domain/session/session';
import { QUEUE_KEY, SESSION_KEY } from '@/lib/storage/keys';
import type { Change } from '@/lib/storage/record-store';
import type { StoredQueue, StoredSession } from '@/lib/storage/schema';
import type { Table } from '@/lib/storage/table-format';
import { catalog } from './catalog';
import { progressOf } from './progress';
import { useSettings } from './settings';

const RECORD_NAME = 'current';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

/** The queue as storage has it, so that it is written only when it differs. */
let storedQueue: string[] | undefined;

export const deckWithoutPool = (): Omit<Deck, 'pool'> => ({
  catalog: catalog(),
  progressOf,
  hideAnswer: useSettings.getState().hideAnswerDefault,
});

export function receiveSession(sessionTable: Table, queueTable: Table): void {
  const rest = sessionTable.get(RECORD_NAME) as StoredSession | undefined;
  const stored = queueTable.get(RECORD_NAME) as StoredQueue | undefined;
  const queue = stored?.verbIds.split(' ').filter(Boolean);
  const belongTogether = rest && queue && stored?.id === rest.id && rest.results.length <= queue.length;
  storedQueue = queue;
  useSession.setState({
    session: belongTogether ? restoreSession({ ...rest, queue }, deckWithoutPool(), new Date()) : null,
  });
}

export function putSession(session: Session | null): Change[] {
  useSession.setState({ session });
  const queueChanged = !session || session.queue !== storedQueue;
  storedQueue = session?.queue;
  const sessionChange: Change = [SESSION_KEY, RECORD_NAME, session && { ...session, queue: undefined }];
  if (!queueChanged) return [sessionChange];
  const queue: StoredQueue | null = session && { id: session.id, verbIds: session.queue.join(' ') };
  return [[QUEUE_KEY, RECORD_NAME, queue], sessionChange];
}
