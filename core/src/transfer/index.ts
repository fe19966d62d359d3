export * from './columns';
export * from './exports';
export * from './imports';
