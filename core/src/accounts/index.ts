export * from './signIn';
export * from './user';
