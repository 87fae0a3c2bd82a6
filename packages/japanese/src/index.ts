export * from './furiganaParts';
