import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { Reveal } from '@/components/ui';
import type { JobType } from '@/types/jobs';

import { JobState } from './JobState';
import type { useCompute } from './useCompute';

interface JobResultProps {
  job: Omit<ReturnType<typeof useCompute<JobType>>, 'start'>;
  /** The page's, of which this is a direct child. */
  scrollRef: RefObject<ScrollView | null>;
  /** What the job is doing, while it runs. */
  label?: string;
  /** Shown before the job starts, and while a field is at fault. */
  empty?: ReactNode;
  children: ReactNode;
}

/** What stands beneath a form's Compute button: the job's state and its result, scrolled into view. */
export function JobResult({ job, scrollRef, label, empty, children }: JobResultProps): ReactNode {
  if (job.state === 'idle' || job.state === 'needsConfirmation' || job.failure?.field) return empty;
  return (
    <Reveal key={`${job.presses} ${job.state}`} scrollRef={scrollRef}>
      <JobState job={job} label={label} />
      {children}
    </Reveal>
  );
}
