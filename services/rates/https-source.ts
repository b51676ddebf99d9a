import type { RateSource, RateTable } from '@/types/converter';

import { parseReply } from './schema';

const TIMEOUT_MS = 8000;

async function download(address: string, signal: AbortSignal): Promise<RateTable> {
  const response = await fetch(address, { signal, credentials: 'omit' });
  if (!response.ok) throw new Error(`The rate service answered ${response.status}`);
  return parseReply(await response.json(), new Date());
}

/** Reads a JSON rate file. The timeout covers the whole reply. */
export function httpsRateSource(address: string, timeoutMs = TIMEOUT_MS): RateSource {
  return {
    fetch: () =>
      new Promise((resolve, reject) => {
        const request = new AbortController();
        // On Android, aborting does not settle a body that Expo's fetch has begun to read.
        const timer = setTimeout(() => {
          reject(new Error('The rate service took too long'));
          request.abort();
        }, timeoutMs);
        void download(address, request.signal)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}
