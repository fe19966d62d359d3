export * from './client';
export * from './images';
export * from './socketClient';
export * from './startProgram';
export * from './storage';
