import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ThemeProvider } from '@/components/theme';
import { i18n } from '@/services/i18n';
import { currentLocale, DEFAULT_SETTINGS, useSettings } from '@/services/settings';
import type { Settings } from '@/types/settings';

/** Renders a component as the app would with these settings. */
export function renderThemed(
  element: ReactElement,
  settings: Partial<Settings> = {},
): RenderResult {
  useSettings.setState({ ...DEFAULT_SETTINGS, ...settings });
  void i18n.changeLanguage(currentLocale());
  return render(element, { wrapper: ThemeProvider });
}
