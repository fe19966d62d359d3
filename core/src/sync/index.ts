export * from './protocol';
export * from './recordKind';
export * from './recordTypes';
export * from './versions';
