/** Compound interest and loans. Money is a whole number of cents, and a rate a percentage. */
export { compound } from './compound';
export { amortize } from './loan';
export { toCents, toCompounds, toMonths, toPercent, toYears } from './terms';
