export const nextPaint = (): Promise<unknown> => new Promise(requestAnimationFrame);
