import type { ReactElement } from 'react';

import type { JobStatus } from '@/components/engine';
import { NumberField } from '@/components/number';
import { TextField } from '@/components/ui';
import { useFailureText, useTranslation } from '@/services/i18n';
import type { Digits, MessageForm, MessageProblem } from '@/types/rsa';
import { MAX_BLOCKS, MAX_TEXT_BYTES } from '@/utils/crypto';
import { shorten } from '@/utils/format/shorten';

interface MessageFieldProps {
  field: MessageProblem['field'];
  form: MessageForm;
  n: Digits;
  /** The job that reads this field. */
  job: Pick<JobStatus<'rsaEncrypt'>, 'failure'> & { output?: { problem?: MessageProblem } };
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
  testID: string;
}

/** A message, ciphertext or signature, with the reason when the job cannot use it. */
export function MessageField({ field, form, n, job, ...input }: MessageFieldProps): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const problem = job.output?.problem;
  let error: string | undefined;
  if (job.failure?.field === field) error = failureText(job.failure);
  if (problem?.field === field) {
    const replace = { n: shorten(n), bytes: MAX_TEXT_BYTES, blocks: MAX_BLOCKS };
    error = t(`rsa.problem.${problem.kind}`, { replace });
  }
  if (form === 'text' && field === 'message') {
    return <TextField keepCase {...input} error={error} autoComplete="off" autoCorrect={false} />;
  }
  const hint = t(form === 'text' ? 'rsa.decrypt.listHint' : 'rsa.try.range');
  return <NumberField keepCase {...input} error={error} hint={hint} />;
}
