import type { EngineEvent, EngineRequest } from '@/types/jobs';

import { createPacker, createUnpacker } from '../long-texts';

export type ToPage = EngineRequest | { kind: 'ping' };
/** The page says `ready` when it has loaded, and in answer to each `ping`. */
export type FromPage = EngineEvent | { kind: 'ready' };

const FRAME_CHARS = 512 * 1024;
const MORE = '+';
const LAST = '.';

const escapeChar = (char: string): string =>
  `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`;

/**
 * Writes messages to a WebView's bridge as JSON, in frames. The JSON is pure ASCII, so no frame
 * ends inside a character and nothing changes on its way through native strings and `eval`.
 */
export function createFrameWriter<T>(post: (frame: string) => void): (message: T) => void {
  const pack = createPacker<T>();
  return (message) => {
    const json = JSON.stringify(pack(message)).replace(/[\u007f-\uffff]/g, escapeChar);
    for (let start = 0; start < json.length; start += FRAME_CHARS) {
      const end = start + FRAME_CHARS;
      post((end < json.length ? MORE : LAST) + json.slice(start, end));
    }
  };
}

export function createFrameReader<T>(receive: (message: T) => void): (frame: string) => void {
  const unpack = createUnpacker<T>();
  let pieces: string[] = [];
  return (frame) => {
    pieces.push(frame.slice(1));
    if (frame[0] === MORE) return;
    const json = pieces.join('');
    pieces = [];
    receive(unpack(JSON.parse(json)));
  };
}
