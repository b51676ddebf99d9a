import { writeHistory } from './database';

/** Deletes every entry and tag. */
export function clearHistory(): Promise<void> {
  return writeHistory((database) => database.execAsync('DELETE FROM entries; DELETE FROM tags'));
}
