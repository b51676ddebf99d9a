/** The Calculator's state. Other screens need only `putText` and `openRecipe`. */
export { displayOf } from './display';
export {
  foldRanges,
  fullText,
  LONGEST_SHOWN,
  LONGEST_UNFOLDED,
  type Draft,
  type Range,
} from './draft';
export { applySettings, setAngleUnit } from './settings';
export { useCalculator } from './state';
export { cancel, confirm, openRecipe, submit } from './submit';
export {
  backspace,
  clear,
  escape,
  insertText,
  moveCursor,
  pressKey,
  putText,
  resumeEditing,
  select,
  textChanged,
} from './typing';
