/** A UTF-8 file to hand to the user. It comes in chunks, so that no step holds up the screen. */
export interface TextFile {
  name: string;
  mimeType: string;
  chunks: AsyncIterable<string> | Iterable<string>;
}
