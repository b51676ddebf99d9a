import * as Speech from 'expo-speech';

import type { Locale } from '@/types/value';

export interface Reading {
  /** Resolves at the end or on a stop, and rejects if the voice fails. */
  finished: Promise<void>;
  stop(): void;
}

let current: Reading | undefined;

/** Reads phrases one after another, asking for each only when it is due. Stops any other reading. */
export function readAloud(phrases: AsyncIterable<string>, locale: Locale): Reading {
  current?.stop();
  let over = false;
  let endPhrase: (() => void) | undefined;

  function stop(): void {
    if (over) return;
    over = true;
    endPhrase?.();
    void Speech.stop();
  }

  async function read(): Promise<void> {
    for await (const phrase of phrases) {
      if (over) return;
      await new Promise<void>((resolve, reject) => {
        endPhrase = resolve;
        Speech.speak(phrase, {
          // With no region: Android's side takes "it-IT" for an unknown language, and ignores it.
          language: locale,
          // The app's own audio session is muted by the iPhone's silent switch.
          useApplicationAudioSession: false,
          onDone: resolve,
          onStopped: stop,
          onError: reject,
        });
      });
      if (over) return;
    }
  }

  current = { stop, finished: read().finally(() => (over = true)) };
  return current;
}
