import { createHash } from 'node:crypto';

import type { JobInput, JobOutcome, JobOutput, JobRequest, JobType } from '@/types/jobs';
import type { Recipe, ValuePart } from '@/types/value';

export type AnyJob<T extends JobType = JobType> = Pick<JobRequest<T>, 'type' | 'input'>;

/** Takes minutes, in little memory. */
export const ENDLESS = 'nextprime(10^6000)';

export const evaluation = (text: string, ans?: Recipe): JobInput<'evaluate'> => ({
  text,
  locale: 'en',
  angle: 'deg',
  places: 50,
  ans,
});

export const digitsOf = (
  recipe: Recipe,
  part: ValuePart = 10,
  start = 0,
  count = 1e9,
): JobInput<'digits'> => ({ recipe, part, places: 50, start, count });

export function outputOf<T extends JobType>(outcome: JobOutcome<T>): JobOutput<T> {
  if (outcome.state !== 'done') throw new Error(`The job ended as ${JSON.stringify(outcome)}`);
  return outcome.output;
}

/** Stands for a long text in assertions, so that a failure does not print a million digits. */
export const digest = (text: string) =>
  `${text.length} ${text.slice(0, 20)} ${createHash('sha256').update(text).digest('hex')}`;

/** An outcome without its time, and with digests for long texts, to compare between engines. */
export const comparable = (outcome: JobOutcome<JobType> | null): unknown =>
  JSON.parse(JSON.stringify(outcome), (key, value) => {
    if (key === 'ms') return undefined;
    // Engines differ in the last bits of a logarithm.
    if (typeof value === 'number') return Math.fround(value);
    return typeof value === 'string' && value.length > 200 ? digest(value) : value;
  });
