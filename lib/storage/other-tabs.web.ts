/** The key is null where anything may have changed. */
export function onChangeInOtherTab(listener: (key: string | null) => void): void {
  window.addEventListener('storage', (event) => listener(event.key));
  // A page in the back-forward cache is sent no storage events.
  window.addEventListener('pageshow', (event) => event.persisted && listener(null));
}
