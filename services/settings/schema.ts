import { z } from 'zod';

import type { Settings } from '@/types/settings';

export const STORAGE_KEY = 'settings';
const VERSION = 1;

export const MAX_DIGITS_RANGE = { min: 10_000, max: 10_000_000 } as const;
export const DECIMAL_PLACES_RANGE = { min: 1, max: 500 } as const;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  accentColor: '#FFB534',
  language: 'system',
  groupDigits: true,
  maxDigits: 2_000_000,
  crashReportingOptIn: false,
  angleUnit: 'deg',
  decimalPlaces: 50,
};

/** What each setting may hold, for forms and for stored data alike. */
export const settingRules = {
  theme: z.enum(['system', 'dark', 'light']),
  accentColor: z.string().regex(/^#[0-9a-f]{6}$/i),
  language: z.enum(['system', 'en', 'it']),
  groupDigits: z.boolean(),
  maxDigits: z.int().min(MAX_DIGITS_RANGE.min).max(MAX_DIGITS_RANGE.max),
  crashReportingOptIn: z.boolean(),
  angleUnit: z.enum(['deg', 'rad']),
  decimalPlaces: z.int().min(DECIMAL_PLACES_RANGE.min).max(DECIMAL_PLACES_RANGE.max),
} satisfies { [K in keyof Settings]: z.ZodType<Settings[K]> };

const stored = z.object({ settings: z.record(z.string(), z.unknown()) });

export function serializeSettings(settings: Partial<Settings>): string {
  return JSON.stringify({ version: VERSION, settings });
}

/** The fields that pass their rule, so that one bad field costs no other. */
export function validSettings(fields: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(settingRules)
      .filter(([name, rule]) => rule.safeParse(fields[name]).success)
      .map(([name]) => [name, fields[name]]),
  );
}

/** A missing or damaged record has no fields. */
export function parseSettings(text: string | null): Partial<Settings> {
  if (text === null) return {};
  try {
    return validSettings(stored.parse(JSON.parse(text)).settings);
  } catch {
    return {};
  }
}
