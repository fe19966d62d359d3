import { type ReactNode, useDeferredValue } from 'react';

/** Builds the end of a long screen just after its top has been drawn. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
