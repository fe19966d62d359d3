export const logger = {} as const;
