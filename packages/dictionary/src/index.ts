export * from './database';
export * from './entries';
