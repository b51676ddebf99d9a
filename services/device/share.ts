import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { discard } from './discard';
import type { TextFile } from './text-file';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The receiving app may read a file after the sheet closes, so it is not deleted at once. */
export function deleteSharedFile(): void {
  discard(sharedFolder());
}

/** Opens the share sheet with the file; on the web, downloads it. Rejects on failure. */
export async function shareFile({ name, mimeType, chunks }: TextFile): Promise<void> {
  deleteSharedFile();
  const folder = sharedFolder();
  folder.create();
  const file = new File(folder, name);
  file.create();
  // On iOS a handle reports a full disk as an error, where `write` raises an Objective-C exception.
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(new TextEncoder().encode(chunk));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType });
}
