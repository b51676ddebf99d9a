import { useLayoutEffect } from 'react';

import { useTheme } from '@/components/theme';
import { useLocale } from '@/services/settings';

/** Makes what the browser draws (scroll bars, focus ring, caret) match, and names the language. */
export function useSystemChrome(): void {
  const { scheme, colors } = useTheme();
  const locale = useLocale();

  useLayoutEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);

  useLayoutEffect(() => {
    const style = document.head.appendChild(document.createElement('style'));
    // The ring is inside the control, where nothing clips it, and two-toned to show on any fill.
    style.textContent = `
      html { color-scheme: ${scheme}; background: ${colors.background}; caret-color: ${colors.accentInk} }
      * { scrollbar-width: thin; scrollbar-color: ${colors.line} transparent }
      :focus-visible { outline: 2px solid ${colors.text}; outline-offset: -2px }
      :is(button, [role=radio], [role=checkbox]):focus-visible { box-shadow: inset 0 0 0 4px ${colors.surface} }
      :is(input, textarea):focus-visible { outline-color: ${colors.accentInk} }`;
    return () => style.remove();
  }, [scheme, colors]);
}
