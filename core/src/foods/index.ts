// Only what works without the table. The rest is in lookup.ts, which the app loads when needed.
export * from './food';
export * from './quickAdd';
