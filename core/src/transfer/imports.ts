export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
