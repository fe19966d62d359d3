/** A phone runs one copy of the app, so nothing ever takes its place. */
export function onReplacedByAnotherWindow(_listener: () => void): void {}

export function takeOverFromOtherWindow(): void {}
