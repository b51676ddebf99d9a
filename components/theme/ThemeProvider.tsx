import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as StyledThemeProvider } from 'styled-components/native';

import { useSettings } from '@/services/settings';

import { createTheme } from './theme';
import { useFontScale } from './useFontScale';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = useSettings((settings) => settings.theme);
  const accent = useSettings((settings) => settings.accentColor);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const fontScale = useFontScale();
  const theme = useMemo(() => createTheme(scheme, accent, fontScale), [scheme, accent, fontScale]);
  return <StyledThemeProvider theme={theme}>{children}</StyledThemeProvider>;
}
