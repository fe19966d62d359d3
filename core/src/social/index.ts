export * from './community';
export * from './media';
export * from './messages';
export * from './records';
