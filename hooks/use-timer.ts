import { useEffect } from 'react';

/** Runs `action` a while after `trigger` takes a truthy value, unless it changes again first. */
export function useTimer(action: () => unknown, milliseconds: number, trigger: unknown = true): void {
  useEffect(() => {
    if (!trigger) return;
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  }, [action, milliseconds, trigger]);
}
