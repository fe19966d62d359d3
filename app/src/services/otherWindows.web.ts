/**
 * Two tabs would share one storage and overwrite each other's unsent records, so the newest tab
 * takes over and the others stop.
 */
export function onReplacedByAnotherWindow(listener: () => void): void {
  const channel = new BroadcastChannel('coachfit');
  channel.onmessage = listener;
  channel.postMessage('opened');
}

export function takeOverFromOtherWindow(): void {
  window.location.reload();
}
