/** A phone has the table on board, so there is nothing to fetch ahead. */
export function prefetchFoodTable(_afterMs: number): void {}
