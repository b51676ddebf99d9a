import type { Random } from '@/utils/number-theory';

import { runJob } from './run-job';
import { ValueCache } from './value-cache';

const ignore = (): void => {};

/** Runtimes optimize only code that has already run hot. Nothing of the result is kept. */
export function warmUp(random: Random): void {
  const meter = { spend: ignore, progress: ignore };
  runJob(
    'evaluate',
    { text: '70000!+gcd(isqrt(3^70001),fib(30000))', locale: 'en', angle: 'deg', places: 1 },
    { cache: new ValueCache(), random, meter, partial: ignore },
  );
}
