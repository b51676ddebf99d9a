import type { TextFile } from './text-file';

/** Time for the browser to start reading the file. */
const KEEP_URL_MS = 60_000;

/** A browser keeps no copy of a download. */
export function deleteSharedFile(): void {}

export async function shareFile({ name, mimeType, chunks }: TextFile): Promise<void> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
