import type { Base, Locale } from '@/types/value';

export const MINUS = '−';
export const ELLIPSIS = '…';

export const MARKS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  it: { group: '.', decimal: ',' },
};

export const GROUP_SIZE: Record<Base, number> = { 2: 4, 8: 3, 10: 3, 16: 4 };

/** How the user wants numbers written. */
export interface NumberStyle {
  locale: Locale;
  groupDigits: boolean;
}

/**
 * Cuts a run of digits into groups counted from the number's last digit.
 * `following` is how many digits of the number come after the run.
 */
export function splitGroups(digits: string, size: number, following = 0): string[] {
  const groups: string[] = [];
  let end = (digits.length + following) % size || size;
  for (let start = 0; start < digits.length; start = end, end += size) {
    groups.push(digits.slice(start, end));
  }
  return groups;
}

/** A run of decimal digits with the locale's grouping, if that is on. */
export function formatDigits(digits: string, style: NumberStyle, following = 0): string {
  return style.groupDigits
    ? splitGroups(digits, GROUP_SIZE[10], following).join(MARKS[style.locale].group)
    : digits;
}

/** Raw decimal text such as `-1234.5` or `22/7`, as the user's locale writes it. */
export function formatNumber(raw: string, style: NumberStyle): string {
  return raw
    .replace(/(\d+)(?:\.(\d+))?/g, (_, whole: string, fraction?: string) => {
      const places = fraction === undefined ? '' : MARKS[style.locale].decimal + fraction;
      return formatDigits(whole, style) + places;
    })
    .replace(/^-/, MINUS);
}

/** A count in prose, which is always grouped: 30,103 or 30.103. */
export function formatCount(count: number, locale: Locale): string {
  return formatNumber(count.toFixed(0), { locale, groupDigits: true });
}

/** Elapsed time: 0.4 ms, 85 ms, 1.2 s, 3 min 05 s. */
export function formatDuration(ms: number, locale: Locale): string {
  const write = (value: number, places: number): string =>
    formatNumber(value.toFixed(places), { locale, groupDigits: true });
  if (ms < 9.95) return `${write(Math.max(ms, 0.1), 1)} ms`;
  if (ms < 999.5) return `${write(ms, 0)} ms`;
  if (ms < 59_950) return `${write(ms / 1000, 1)} s`;
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2, '0')} s`;
}
