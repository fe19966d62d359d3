export * from './records';
export * from './readings';
export * from './replies';
