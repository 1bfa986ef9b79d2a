import { useEffect, useState } from 'react';

/** Just over Android's double-tap timeout, and less than anyone needs to read four options. */
const SETTLE_MS = 350;

/**
 * False for a moment after `view` changes, so that a tap meant for what was there before lands on
 * nothing. The time runs from the change, whatever is tapped meanwhile.
 */
export function useSettled(view: unknown = true): boolean {
  const [settledView, setSettledView] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledView(view), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [view]);
  return settledView === view;
}
