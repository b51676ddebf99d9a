export { collatz, MAX_STEPS, type PeakFormula } from './run';
