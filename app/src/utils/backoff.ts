const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 30_000;

/** Retries `task` later and later, with jitter so that phones do not all return at once. */
export function createBackoff(task: () => void) {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    retryLater() {
      clearTimeout(timer);
      const delay = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++);
      timer = setTimeout(task, delay * (0.5 + Math.random() / 2));
    },
    reset() {
      clearTimeout(timer);
      failures = 0;
    },
  };
}
