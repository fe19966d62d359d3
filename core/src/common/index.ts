export * from './collections';
export * from './days';
export * from './fields';
export * from './numbers';
export * from './units';
