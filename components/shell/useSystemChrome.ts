import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '@/components/theme';
import { useSettings } from '@/services/settings';

/** Makes what the system draws (keyboard, share sheet, the window behind a rotation) match. */
export function useSystemChrome(): void {
  const choice = useSettings((settings) => settings.theme);
  const { background } = useTheme().colors;
  useEffect(
    () => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}
