import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;

/** Visits every item, pausing every few milliseconds so that other requests are served. */
export async function eachInTurns<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let turnStart = performance.now();
  for (const item of items) {
    visit(item);
    if (performance.now() - turnStart > TURN_MS) {
      await nextTurn();
      turnStart = performance.now();
    }
  }
}
