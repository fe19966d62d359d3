export const nextPaint = (): Promise<unknown> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
