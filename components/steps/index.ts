export { spoken, type Equation } from './formula';
export { StepButtons, StepViewChoice } from './StepControls';
export { OneStep, Steps, VisibilityBadge, type Step, type Visibility } from './Steps';
export { StepValue } from './StepValue';
export { Working } from './Working';
