export { currentLocale, useLocale } from './locale';
export { DECIMAL_PLACES_RANGE, DEFAULT_SETTINGS, MAX_DIGITS_RANGE, settingRules } from './schema';
export { loadSettings, updateSettings, useSettings } from './store';
