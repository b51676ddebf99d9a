import { useCallback, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { JobState, useJob } from '@/components/engine';
import type { JobInput, JobOutput, JobType } from '@/types/jobs';

interface DerivedProps<T extends JobType> {
  type: T;
  /** Read once: give the element a `key` that changes with it. */
  input: JobInput<T>;
  children: (output: JobOutput<T>) => ReactNode;
}

/** Working that is computed only when it is opened. */
export function Derived<T extends JobType>({
  type,
  input,
  children,
}: DerivedProps<T>): ReactElement {
  const job = useJob(type, { inline: true });
  const { start } = job;
  const [first] = useState(input);
  const run = useCallback(() => void start(first), [start, first]);
  useLayoutEffect(run, [run]);
  return (
    <>{job.output === undefined ? <JobState job={job} onRetry={run} /> : children(job.output)}</>
  );
}
