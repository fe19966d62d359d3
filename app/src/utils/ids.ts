import { v7 } from 'uuid';

/** A new id. Ids made on one device sort in the order they were made. */
export const newId = (): string => v7();
