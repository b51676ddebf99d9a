import { useEffect, useLayoutEffect, useState } from 'react';

import { useJob, type Job } from '@/components/engine';
import { useLocale, useSettings } from '@/services/settings';
import type { ConverterJobs, RateTable } from '@/types/converter';
import type { Failure } from '@/types/errors';

/** On the way to 1,000 or -5 the text is briefly wrong, so a reason waits for a pause. */
const PAUSE_MS = 600;

/** Converts as the inputs change: currencies if there are `rates`, and otherwise units. */
export function useConversion(
  text: string,
  from: string,
  to: string,
  rates?: RateTable['rates'],
): { job: Job<keyof ConverterJobs>; reason?: Failure } {
  const job = useJob(rates ? 'convertCurrency' : 'convertUnit', { inline: true });
  const { start, reset } = job;
  const locale = useLocale();
  const angle = useSettings((settings) => settings.angleUnit);
  const failure = job.failure?.field ? job.failure : undefined;
  const [settled, setSettled] = useState<Failure>();

  // Before the paint, so that no frame shows an old result under new units.
  useLayoutEffect(() => {
    if (text.trim()) void start({ value: { text, locale, angle }, from, to, rates });
    else reset();
  }, [start, reset, text, locale, angle, from, to, rates]);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(failure), failure ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [failure]);

  return { job, reason: failure && settled };
}
