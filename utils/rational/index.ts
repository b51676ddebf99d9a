/** Exact fractions. Use as `import * as Q from '@/utils/rational'`. */
export * from './arithmetic';
export * from './decimal';
