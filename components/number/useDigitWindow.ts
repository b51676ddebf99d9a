import { useEffect, useRef, useState } from 'react';

import type { Failure } from '@/types/errors';
import type { ShownValue } from '@/types/value';
import { CalcError } from '@/utils/errors';
import { lengthOf, type Piece } from '@/utils/format';

import { readPieces } from './read-pieces';

export interface DigitWindow {
  /** The digits from `start` to `end`, if they have arrived. */
  slice(start: number, end: number): string | undefined;
  /** Nothing has arrived yet: another base can take the engine a while. */
  waiting: boolean;
  failure?: Failure;
  retry(): void;
}

/** Digits fetched on each side of the view. More are asked for once half are used up. */
const REACH = 10_000;

/**
 * Keeps the digits around `from`..`to` at hand, for one unchanging value. One request runs at a time
 * and is left to finish, so dragging the scroll bar neither floods the engine nor restarts its work.
 */
export function useDigitWindow(
  value: ShownValue,
  pieces: readonly Piece[],
  from: number,
  to: number,
): DigitWindow {
  const [held, setHeld] = useState({ start: 0, text: '' });
  const [failure, setFailure] = useState<Failure>();
  const request = useRef<AbortController>(undefined);
  const holds = (start: number, end: number): boolean =>
    start >= held.start && end <= held.start + held.text.length;
  const enough = holds(Math.max(0, from - REACH / 2), Math.min(lengthOf(pieces), to + REACH / 2));

  useEffect(() => {
    if (enough || failure || request.current) return;
    const { signal } = (request.current = new AbortController());
    const start = Math.max(0, from - REACH);
    const settle = (update: () => void): void => {
      if (signal.aborted) return;
      request.current = undefined;
      update();
    };
    readPieces(value, pieces, start, to + REACH, signal).then(
      (text) => settle(() => setHeld({ start, text })),
      (error) =>
        settle(() => setFailure(error instanceof CalcError ? error.failure : { code: 'internal' })),
    );
  }, [enough, failure, from, to, held, pieces, value]);

  useEffect(
    () => () => {
      request.current?.abort();
      request.current = undefined;
    },
    [],
  );

  return {
    slice: (start, end) =>
      holds(start, end) ? held.text.slice(start - held.start, end - held.start) : undefined,
    waiting: held.text === '' && !failure,
    failure,
    retry: () => setFailure(undefined),
  };
}
