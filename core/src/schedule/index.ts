export * from './records';
export * from './reminders';
export * from './requests';
export * from './status';
