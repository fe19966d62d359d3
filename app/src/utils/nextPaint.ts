let coming: Promise<unknown> | undefined;

/**
 * Resolves once more script cannot delay what was just rendered. All who wait for a frame resume
 * together, so React draws their changes in one pass.
 */
export const nextPaint = (): Promise<unknown> =>
  (coming ??= new Promise(resolve =>
    requestAnimationFrame(() => {
      coming = undefined;
      setTimeout(resolve);
    }),
  ));
