import type { Locale } from '@/types/value';

// Making a formatter costs far more than using one.
const formatters: Partial<Record<Locale, Intl.DateTimeFormat>> = {};

/** An ISO instant in the device's time zone: "Jan 6, 2027, 11:05 AM" or "6 gen 2027, 11:05". */
export function formatDateTime(instant: string, locale: Locale): string {
  formatters[locale] ??= new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return formatters[locale].format(new Date(instant));
}
