export * from './furigana';
export * from './furiganaParts';
export * from './kana';
export * from './pitch';
export * from './script';
