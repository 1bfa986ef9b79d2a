import { useCallback, useState } from 'react';
import { useTimer } from './use-timer';

/** Just over Android's double-tap timeout, and less than anyone needs to read four options. */
const SETTLE_MS = 350;

/**
 * False for a moment after `view` changes, so that a tap meant for what was there before lands on
 * nothing. The time runs from the change, whatever is tapped meanwhile.
 */
export function useSettled(view: unknown = true): boolean {
  const [settledView, setSettledView] = useState<unknown>();
  const settle = useCallback(() => setSettledView(view), [view]);
  useTimer(settle, SETTLE_MS);
  return settledView === view;
}
