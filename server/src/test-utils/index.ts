export * from './client';
export * from './socketClient';
export * from './startProgram';
export * from './storage';
