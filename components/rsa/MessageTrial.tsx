import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { JobState, typed, useJob } from '@/components/engine';
import { Button } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { JobOutcome } from '@/types/jobs';
import type { KeyNumbers, MessageForm } from '@/types/rsa';

import { ExchangeSteps, imageText } from './ExchangeSteps';
import { MessageField } from './MessageField';
import { Verify } from './Verify';

export type Drafts = Record<'message' | 'cipher', string>;

interface MessageTrialProps {
  action: 'encrypt' | 'decrypt' | 'sign';
  numbers: KeyNumbers;
  form: MessageForm;
  drafts: Drafts;
  onDraft: (field: keyof Drafts, text: string) => void;
  /** Runs without waiting for the button, for a worked example. */
  atOnce: boolean;
}

const JOBS = { encrypt: 'rsaEncrypt', decrypt: 'rsaDecrypt', sign: 'rsaSign' } as const;

/** One field, one button, and the steps that follow. */
export function MessageTrial({
  action,
  numbers,
  form,
  drafts,
  onDraft,
  atOnce,
}: MessageTrialProps): ReactElement {
  const { t } = useTranslation();
  const job = useJob(JOBS[action], { inline: true });
  const [runs, setRuns] = useState(0);
  const field = action === 'decrypt' ? 'cipher' : 'message';
  const exchange = job.output?.result;

  function start(): Promise<JobOutcome<(typeof JOBS)[typeof action]>> {
    const text = typed(drafts[field]);
    return job.start({ key: numbers, form, message: text, cipher: text });
  }

  async function run(): Promise<void> {
    setRuns(runs + 1);
    const outcome = await start();
    if (outcome.state !== 'done' || !outcome.output.result) return;
    Keyboard.dismiss();
    if (action === 'encrypt') onDraft('cipher', imageText(outcome.output.result));
  }

  const opened = useEffectEvent(() => void (atOnce && start()));
  useEffect(() => opened(), []);

  return (
    <>
      <MessageField
        {...{ field, form, job }}
        n={numbers.n}
        label={t(`rsa.try.${field}.${form}`)}
        value={drafts[field]}
        onChangeText={(text) => {
          job.reset();
          onDraft(field, text);
        }}
        onSubmitEditing={run}
        testID={`rsa-${field}`}
      />
      <Button label={t(`rsa.${action}.action`)} testID={`rsa-${action}`} onPress={run} />
      <JobState job={job} />
      {exchange && <ExchangeSteps {...{ action, numbers, exchange }} />}
      {exchange && action === 'sign' && (
        <Verify key={runs} {...{ numbers, exchange }} message={drafts.message} />
      )}
    </>
  );
}
