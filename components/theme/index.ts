export { useTheme } from 'styled-components/native';

export { inkOn, readableOn } from './color';
export { typeStyle, type Colors, type Theme } from './theme';
export { ThemeProvider } from './ThemeProvider';
export { MONO_ADVANCE, size, space, swatches, typeScale, type TextVariant } from './tokens';
