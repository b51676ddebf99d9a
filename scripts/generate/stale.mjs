import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

function lastChange(path) {
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  return Math.max(stats.mtimeMs, ...readdirSync(path).map((name) => lastChange(join(path, name))));
}

/** Whether `output` is missing, or older than any file in `sources` (files or folders). */
export function isStale(output, sources) {
  const built = statSync(output, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return sources.some((source) => lastChange(source) > built);
}
