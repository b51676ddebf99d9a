/** The worker's script. It runs one job at a time and keeps recent values between them. */
import kernels from '@/build/kernels.wasm';
import { installKernels } from '@/utils/integer';

import { ValueCache } from '../jobs/value-cache';
import { createPacker, createUnpacker, type Packed } from '../long-texts';
import { serveJob } from './serve-job';
import type { CancelUrls, FromWorker, ToWorker } from './protocol';

declare const self: {
  onmessage(event: MessageEvent<Packed<ToWorker>>): void;
  postMessage(message: Packed<FromWorker>): void;
};

const cache = new ValueCache();
const pack = createPacker<FromWorker>();
const unpack = createUnpacker<ToWorker>();
const post = (message: FromWorker): void => self.postMessage(pack(message));

function loads(url: string): boolean {
  try {
    const request = new XMLHttpRequest();
    request.open('GET', url, false);
    request.send();
    return request.status === 200;
  } catch {
    return false;
  }
}

/** A busy worker reads no messages, but it can see that a blob URL was revoked. */
const isRevoked = ({ live, control }: CancelUrls): boolean => !loads(live) && loads(control);

try {
  installKernels(kernels);
} catch {
  // No WebAssembly, as in iOS Lockdown Mode: large values fail with `needsWebAssembly`.
}

self.onmessage = ({ data }) => {
  const { job, cancelUrls } = unpack(data);
  serveJob(job, {
    cache,
    post,
    random: (bytes) => void crypto.getRandomValues(bytes as Uint8Array<ArrayBuffer>),
    isCancelled: () => cancelUrls !== undefined && isRevoked(cancelUrls),
  });
  post({ kind: 'idle', holds: cache.fingerprints() });
};
post({ kind: 'idle', holds: [] });
