export * from './day';
export * from './nutrients';
export * from './periods';
export * from './portions';
export * from './recents';
export * from './records';
export * from './replies';
export * from './targets';
