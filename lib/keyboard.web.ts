import type { Shortcut, ShortcutHandler } from './keyboard';

const LIVE_BUTTON = 'button:enabled:not([aria-disabled=true] *)';

/** Goes by the key's place as well as its letter, so that a Bengali or Arabic layout works. */
function shortcutFor({ code, key }: KeyboardEvent): Shortcut | null {
  const digit = /^(?:Digit|Numpad)([1-4])$/.exec(code)?.[1];
  if (digit) return { kind: 'pick', place: Number(digit) - 1 };
  if (key === ' ' || key === 'Enter') return { kind: 'continue' };
  if (key === 'Escape') return { kind: 'close' };
  return (/^[a-z]$/i.test(key) ? key.toLowerCase() === 's' : code === 'KeyS') ? { kind: 'star' } : null;
}

export function listenForShortcuts(handle: ShortcutHandler): () => void {
  let tabbed = false;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };

  function onKeyDown(event: KeyboardEvent) {
    if (event.key === 'Tab') tabbed = true;
    const shortcut = shortcutFor(event);
    if (!shortcut || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    // Space and Enter belong to a button that the learner has tabbed to.
    if (shortcut.kind === 'continue' && tabbed && document.activeElement?.matches(LIVE_BUTTON)) return;
    if (!handle(shortcut)) return;
    if (shortcut.kind === 'pick') tabbed = false;
    event.preventDefault();
    event.stopPropagation();
  }

  window.addEventListener('keydown', onKeyDown, options);
  window.addEventListener('pointerdown', () => (tabbed = false), options);
  return () => listening.abort();
}
