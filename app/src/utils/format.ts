export * from './formatNumbers';
export * from './formatTimes';
