import { getLocales, useLocales, type Locale as DeviceLocale } from 'expo-localization';

import type { Settings } from '@/types/settings';
import type { Locale } from '@/types/value';

import { useSettings } from './store';

/** The chosen language, or else the first of the device's that the app speaks. */
function resolveLocale(language: Settings['language'], device: readonly DeviceLocale[]): Locale {
  if (language !== 'system') return language;
  const codes = device.map(({ languageCode }) => languageCode);
  return codes.find((code) => code === 'en' || code === 'it') ?? 'en';
}

export function useLocale(): Locale {
  const language = useSettings((state) => state.language);
  return resolveLocale(language, useLocales());
}

/** The locale in force, for code outside React. */
export function currentLocale(): Locale {
  return resolveLocale(useSettings.getState().language, getLocales());
}
