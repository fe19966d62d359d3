export * from './clients';
export * from './planContent';
export * from './planEditing';
