import { reportError } from './crashReports';

const nothing = async (): Promise<void> => {};

/** A browser tab keeps its timers running, so the beep is enough. */
export const restAlert = {
  schedule: nothing,
  withdraw: nothing,
  withdrawIfInFront: nothing,
  beep: (): void => void new Audio('/rest_over.wav').play().catch(reportError),
};
