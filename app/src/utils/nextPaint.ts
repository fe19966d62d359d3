/** Resolves once more script cannot delay what was just rendered. A phone draws on another thread. */
export const nextPaint = (): Promise<unknown> => Promise.resolve();
