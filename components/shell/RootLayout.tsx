import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationTheme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EngineHost } from '@/components/engine/EngineHost';
import { ThemeProvider, useTheme } from '@/components/theme';
import { useAppFonts } from '@/components/theme/useAppFonts';
import { NotificationHost } from '@/components/ui';
import { useWidget } from '@/components/widget/useWidget';
import { startCrashReporting } from '@/services/crash';
import { deleteLeftoverPhotos } from '@/services/device/photos';
import { deleteSharedFile } from '@/services/device/share';
import { i18n } from '@/services/i18n';
import { loadSettings, useLocale, useSettings } from '@/services/settings';

import { useSaveFailureNotice } from './useSaveFailureNotice';
import { useSystemChrome } from './useSystemChrome';

void SplashScreen.preventAutoHideAsync();
void loadSettings();
deleteLeftoverPhotos();
deleteSharedFile();
startCrashReporting();

function Navigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const locale = useLocale();
  const navigationTheme = useMemo(() => {
    const stock = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, text, hairline, accentInk } = colors;
    const own = { background, card: background, text, border: hairline, primary: accentInk };
    return { ...stock, colors: { ...stock.colors, ...own } };
  }, [scheme, colors]);

  useSystemChrome();
  useSaveFailureNotice();
  useWidget();
  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <NavigationTheme value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }} />
      <NotificationHost />
    </NavigationTheme>
  );
}

/** The splash screen stays until fonts and settings are in, while the engine starts behind it. */
export function RootLayout(): ReactElement {
  const fontsReady = useAppFonts();
  const settingsReady = useSettings((settings) => settings.loaded);
  return (
    <GestureHandlerRootView>
      <ThemeProvider>{fontsReady && settingsReady && <Navigation />}</ThemeProvider>
      <EngineHost />
    </GestureHandlerRootView>
  );
}
