import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from './text-file';

/** Opens the share sheet with the file; on the web, downloads it. Rejects on failure. */
export async function shareFile({ name, mimeType, chunks }: TextFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  for await (const chunk of chunks) file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType });
}
