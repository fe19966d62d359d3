export * from './colors';
export * from './metrics';
export * from './textStyles';
export * from './styleForEach';
