export const nutrition = {} as const;
