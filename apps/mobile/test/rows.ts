export * from '../../../packages/study/test/rows';
