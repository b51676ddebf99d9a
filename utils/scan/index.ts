export { findExpressions, type ScannedExpression } from './find-expressions';
