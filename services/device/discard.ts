import type { Directory, File } from 'expo-file-system';

/** Deletes something from the cache, if it can. */
export function discard(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already, or goes at the next start.
  }
}
