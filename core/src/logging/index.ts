export * from './activeTime';
export * from './entries';
export * from './nextSet';
export * from './planProgress';
export * from './plates';
export * from './setInputs';
