let coming: Promise<unknown> | undefined;

/** All who wait for a frame resume together, so React draws their changes in one pass. */
export const nextPaint = (): Promise<unknown> =>
  (coming ??= new Promise(resolve =>
    requestAnimationFrame(() => {
      coming = undefined;
      setTimeout(resolve);
    }),
  ));
