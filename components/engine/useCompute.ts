import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocale, useSettings } from '@/services/settings';
import type { JobType } from '@/types/jobs';

import { useJob, type Job } from './useJob';

/**
 * The job behind a form's Compute button. Reset it when an input is edited; it resets itself when
 * a setting changes how inputs are read. `presses` tells one start from the next.
 */
export function useCompute<T extends JobType>(type: T): Job<T> & { presses: number } {
  const job = useJob(type, { inline: true });
  const { start: startJob, reset } = job;
  const [presses, setPresses] = useState(0);
  const locale = useLocale();
  const angle = useSettings((settings) => settings.angleUnit);

  useEffect(() => reset, [reset, locale, angle]);

  const start = useCallback<Job<T>['start']>(
    (input) => {
      Keyboard.dismiss();
      setPresses((before) => before + 1);
      return startJob(input);
    },
    [startJob],
  );

  return { ...job, start, presses };
}
