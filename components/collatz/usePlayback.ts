import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useReducedMotion } from '@/components/ui';

/** At normal speed: ten points a second, or as many as end the run in twenty seconds. */
const POINT_MS = 100;
const LONGEST_MS = 20_000;

export interface Playback {
  /** The point that has been reached. */
  at: number;
  playing: boolean;
  /** Pauses or plays; from the end it plays again. */
  toggle(): void;
}

/** Moves from point 0 to `last`. It starts by itself, except that reduced motion shows the end. */
export function usePlayback(last: number, speed: number): Playback {
  const still = useReducedMotion();
  const inView = useIsFocused();
  const [at, setAt] = useState(still ? last : 0);
  const [paused, setPaused] = useState(still);
  const playing = !paused && at < last;

  useEffect(() => {
    if (!playing || !inView) return undefined;
    const pointMs = Math.min(POINT_MS, LONGEST_MS / last) / speed;
    let reachedAt = performance.now();
    let frame = requestAnimationFrame(function advance() {
      const points = Math.floor((performance.now() - reachedAt) / pointMs);
      reachedAt += points * pointMs;
      if (points > 0) setAt((before) => Math.min(last, before + points));
      frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [playing, inView, last, speed]);

  function toggle(): void {
    if (at === last) setAt(0);
    setPaused(playing);
  }

  return { at, playing, toggle };
}
