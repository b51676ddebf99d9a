/** Recognises text on the device. Opening one starts to load what it needs. */
export interface TextReader {
  /** The photo's lines of text. Rejects on failure. */
  readLines: (uri: string) => Promise<string[]>;
  close: () => void;
}
