/** The worker's script. It runs one job at a time and keeps recent values between them. */
import kernels from '@/build/kernels.wasm';
import { installKernels } from '@/utils/integer';

import { ValueCache } from '../jobs/value-cache';
import { warmUp } from '../jobs/warm-up';
import { createPacker, createUnpacker, type Packed } from '../long-texts';
import type { CancelUrls, FromWorker, ToWorker } from './protocol';
import { serveJob } from './serve-job';

declare const self: {
  onmessage(event: MessageEvent<Packed<ToWorker>>): void;
  postMessage(message: Packed<FromWorker>): void;
};

const cache = new ValueCache();
const pack = createPacker<FromWorker>();
const unpack = createUnpacker<ToWorker>();
const post = (message: FromWorker): void => self.postMessage(pack(message));
const random = (bytes: Uint8Array): void =>
  void crypto.getRandomValues(bytes as Uint8Array<ArrayBuffer>);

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
  const message = unpack(data);
  if (message.kind === 'warmUp') return warmUp(random);
  const { job, cancelUrls } = message;
  serveJob(job, {
    cache,
    post: (event) =>
      post(
        event.kind === 'outcome'
          ? { kind: 'idle', holds: cache.fingerprints(), ended: event }
          : event,
      ),
    random,
    isCancelled: () => cancelUrls !== undefined && isRevoked(cancelUrls),
  });
};
post({ kind: 'idle', holds: [] });
