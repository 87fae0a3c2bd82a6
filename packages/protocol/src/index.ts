export * from './accounts';
export * from './connections';
export * from './errors';
export * from './futureTimes';
export * from './progress';
export * from './purchases';
export * from './watch';
