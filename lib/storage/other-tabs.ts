/** A phone app has no other tabs. */
export function onChangeInOtherTab(_listener: (key: string | null) => void): void {}
