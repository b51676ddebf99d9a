import { z } from 'zod';

export const crashReportRule = z.object({
  version: z.literal(1),
  createdAt: z.iso.datetime(),
  /** `render`: a screen failed to draw. `uncaught`: any other error that nothing handled. */
  source: z.enum(['render', 'uncaught']),
  app: z.string(),
  platform: z.string(),
  error: z.string(),
  frames: z.array(z.string()),
});

export type CrashReport = z.infer<typeof crashReportRule>;

const MOST_FRAMES = 50;
/** `at name (address:1:2)` on V8 and Hermes, `name@address:1:2` on the other engines. */
const FRAME =
  /^(?:\s+at (?:(?:async |new )?([\w$.<>]+)[^(]* \()?|([\w$.<>/]*)@)(.*?)(:\d+:\d+)\)?$/;

/** Keeps a function's name and its place in a file, and drops the rest of the address. */
function readFrame(line: string): string[] {
  const match = FRAME.exec(line);
  if (!match) return [];
  const [, name, otherName, address, position] = match;
  const file = /[\w.-]+\.(?:js|bundle|jsbundle)(?=$|[?#]|\/\/&)/.exec(address)?.[0] ?? '?';
  return [`${name || otherName || '?'} (${file}${position})`];
}

/**
 * What a report may say of a thrown value: its type, and where in the code it arose. The message is
 * left out whole, because it can quote an expression or a key.
 */
export function describeError(thrown: unknown): Pick<CrashReport, 'error' | 'frames'> {
  if (!(thrown instanceof Error)) return { error: typeof thrown, frames: [] };
  const lines = (thrown.stack ?? '')
    .replace(`: ${thrown.message}`, '')
    .split('\n', 2 * MOST_FRAMES);
  return {
    error: /^[A-Za-z]{0,40}Error$/.test(thrown.name) ? thrown.name : 'Error',
    frames: lines.flatMap(readFrame).slice(0, MOST_FRAMES),
  };
}
