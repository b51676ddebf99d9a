import type { JobType } from '@/types/jobs';

import { calculatorHandlers } from './calculator';
import { collatzHandlers } from './collatz';
import type { Handlers } from './context';
import { diffieHellmanHandlers } from './diffie-hellman';
import { converterHandlers } from './converter';
import { financeHandlers } from './finance';
import { matrixHandlers } from './matrix';
import { numberTheoryHandlers } from './number-theory';
import { rsaHandlers } from './rsa';
import { sequencesHandlers } from './sequences';

/** One handler for each job in types/jobs.ts, one file for each feature. */
export const handlers: Handlers<JobType> = {
  ...calculatorHandlers,
  ...collatzHandlers,
  ...converterHandlers,
  ...financeHandlers,
  ...matrixHandlers,
  ...rsaHandlers,
  ...numberTheoryHandlers,
  ...sequencesHandlers,
  ...diffieHellmanHandlers,
};
