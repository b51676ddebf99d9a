export { BasePanel } from './BasePanel';
export { BaseSelector } from './BaseSelector';
export { DigitViewer } from './DigitViewer';
export { DimensionLine } from './DimensionLine';
export { NUMBER_INPUT, NumberField } from './NumberField';
export { useDigitActions } from './useDigitActions';
export { useNumberStyle } from './useNumberStyle';
export { useSpokenValue, useSpokenWords } from './useSpokenValue';
export { ValueView } from './ValueView';
