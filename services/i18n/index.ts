import { createInstance, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '@/types/value';
import { formatCount } from '@/utils/format';

import { en } from './locales/en';
import { it } from './locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Strings have `_one` and `_other` forms, the two that i18next uses on Hermes, which has no
 * Intl.PluralRules. Browsers put whole Italian millions in a third class, `_many`.
 */
function withManyForms(strings: object): ResourceKey {
  return Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [key, key.replace(/_other$/, '_many')].map((name) => [name, value])
        : [[key, withManyForms(value)]],
    ),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, it: { translation: withManyForms(it) } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

// `{{count, grouped}}` writes 30,103 or 30.103.
i18n.services.formatter?.add('grouped', (count: number, locale) =>
  formatCount(count, locale as Locale),
);

export { useTranslation } from 'react-i18next';
export { formatDateTime } from './date-time';
export type { Translation } from './translation';
export { useFailureText } from './useFailureText';
