/** The script of the page that the phones' WebView loads: the worker pool behind the bridge. */
import {
  createFrameReader,
  createFrameWriter,
  type FromPage,
  type ToPage,
} from '../transport/frames';
import { createPool } from './pool';

declare const ReactNativeWebView: { postMessage(frame: string): void };

const pool = createPool();
const write = createFrameWriter<FromPage>((frame) => ReactNativeWebView.postMessage(frame));
const read = createFrameReader<ToPage>((message) =>
  message.kind === 'ping' ? write({ kind: 'ready' }) : pool.send(message),
);

// iOS dispatches on the window and Android on the document; capturing hears each once.
window.addEventListener('message', (event) => read(event.data), true);
pool.listen(write);
pool.open();
write({ kind: 'ready' });
