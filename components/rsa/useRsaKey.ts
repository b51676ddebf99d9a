import { useRef, useState } from 'react';

import { typed, useJob, type Job } from '@/components/engine';
import type { Digits, KeyField, KeyReport } from '@/types/rsa';

export interface MadeKey {
  report: KeyReport;
  /** Differs for each key made, so that nothing worked out for one is shown with the next. */
  serial: number;
  /** A worked example's message. */
  message?: Digits;
}

export interface KeyMaker {
  generation: Job<'rsaGenerate'>;
  building: Job<'rsaBuild'>;
  generate(bits: number): void;
  build(fields: Record<KeyField, string>, message?: Digits): void;
}

/** The screen's key. It lives in this state alone, and is gone when the screen closes. */
export function useRsaKey(): KeyMaker & { key?: MadeKey } {
  const generation = useJob('rsaGenerate');
  const building = useJob('rsaBuild', { inline: true });
  const [key, setKey] = useState<MadeKey>();

  const made = useRef(0);

  const withdraw = (): void => setKey(undefined);
  const adopt = (report: KeyReport, message?: Digits): void =>
    setKey({ report, message, serial: ++made.current });

  async function generate(bits: number): Promise<void> {
    withdraw();
    building.reset();
    const outcome = await generation.start({ bits });
    if (outcome.state === 'done') adopt(outcome.output);
  }

  async function build({ p, q, e }: Record<KeyField, string>, message?: Digits): Promise<void> {
    withdraw();
    generation.reset();
    const outcome = await building.start({ p: typed(p), q: typed(q), e: typed(e) });
    if (outcome.state === 'done' && outcome.output.key) adopt(outcome.output.key, message);
  }

  return { key, generation, building, generate, build };
}
