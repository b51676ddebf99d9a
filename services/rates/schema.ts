import { z } from 'zod';

import type { RateTable } from '@/types/converter';

export const STORAGE_KEY = 'rates';
const VERSION = 1;

const rate = z
  .union([z.string(), z.number().transform(String)])
  .pipe(z.string().regex(/^(?=.*[1-9])\d{1,15}(\.\d{1,25})?$/));

const rates = z
  .record(z.string().regex(/^[A-Z]{3}$/), rate)
  .refine(({ EUR = '1', ...others }) => Number(EUR) === 1 && Object.keys(others).length > 0)
  .transform((given) => ({ ...given, EUR: '1' }));

const published = z.object({ base: z.literal('EUR'), date: z.iso.date(), rates });
/** The provider gives the price of `amount` euros. */
const reply = published.extend({ amount: z.literal(1).optional() });
const stored = z.object({
  version: z.literal(VERSION),
  table: published.extend({ fetchedAt: z.iso.datetime() }),
});

/** Throws if any part of the reply is unsound. Rates may be JSON numbers or decimal strings. */
export function parseReply(json: unknown, fetchedAt: Date): RateTable {
  const { amount, ...table } = reply.parse(json);
  return { ...table, fetchedAt: fetchedAt.toISOString() };
}

export const serializeTable = (table: RateTable): string =>
  JSON.stringify({ version: VERSION, table });

/** Throws if the text is damaged. */
export const parseStored = (text: string): RateTable => stored.parse(JSON.parse(text)).table;
