export * from './planRecords';
export * from './setFields';
export * from './workoutRecords';
