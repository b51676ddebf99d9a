import type { AngleUnit, Locale } from './value';

export interface Settings {
  theme: 'system' | 'dark' | 'light';
  /** `#RRGGBB`. */
  accentColor: string;
  language: 'system' | Locale;
  groupDigits: boolean;
  /** A result estimated above this asks for confirmation first. */
  maxDigits: number;
  crashReportingOptIn: boolean;
  angleUnit: AngleUnit;
  /** Places shown for a fraction or an approximation. */
  decimalPlaces: number;
}
