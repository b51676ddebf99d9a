import type { RsaJobs } from '@/types/rsa';

import type { Handlers } from './context';
import { keyHandlers } from './rsa-keys';
import { messageHandlers } from './rsa-messages';
import { tableHandlers } from './rsa-tables';

export const rsaHandlers: Handlers<keyof RsaJobs> = {
  ...keyHandlers,
  ...messageHandlers,
  ...tableHandlers,
};
