export { BasePanel } from './BasePanel';
export { BaseSelector } from './BaseSelector';
export { copyWhole } from './copy-whole';
export { MainFigure } from './MainFigure';
export { NUMBER_INPUT, NumberField } from './NumberField';
export { useFieldTexts } from './useFieldTexts';
export { useNumberStyle } from './useNumberStyle';
export { useSpokenValue, useSpokenWords } from './useSpokenValue';
export { ValueView } from './ValueView';
