import type { ReactElement } from 'react';

import { JobStatus, Notice } from '@/components/ui';
import { useFailureText, useTranslation } from '@/services/i18n';
import type { JobType } from '@/types/jobs';

import type { Job } from './useJob';

interface JobStateProps {
  job: Pick<Job<JobType>, 'state' | 'progress' | 'failure' | 'cancel'>;
  label?: string;
  /** For a job with no button of its own to start it again. */
  onRetry?: () => void;
}

/** A job that is running, or that ended badly for a reason that belongs to no field. */
export function JobState({ job, label, onRetry }: JobStateProps): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  if (job.state === 'running') {
    return <JobStatus label={label} progress={job.progress} onCancel={job.cancel} />;
  }
  if (job.failure && !job.failure.field) {
    return <Notice kind="error" message={failureText(job.failure)} action={action} />;
  }
  if (job.state === 'cancelled') {
    return <Notice message={t('common.cancelled')} action={action} testID="cancelled" />;
  }
  return null;
}
